import { render, screen } from '@testing-library/react-native';

import Price from '../../src/components/explore/Price';
import { formatPartyTotal } from '../../src/lib/search/packageCards';
import { createCard } from './fixtures';

const CHILD = { id: 'child', name: 'Child', price_cents: 4500, kind: 'guest' };
const LUNCH = { id: 'lunch', name: 'Lunch', price_cents: 1400, kind: 'extra' };
const GROUP = { pricing_unit: 'group', price_cents: 65000 };

test.each([
  ['$85 per person', {}],
  ['Free', { price_cents: 0 }],
  ['$85 per person', { price_options: [LUNCH] }],
  ['$85 adult · $45 child', { price_name: 'Adult', price_options: [LUNCH, CHILD] }],
  ['$85 per person · Free child', { price_options: [{ ...CHILD, price_cents: 0 }] }],
  ['$85 VIP', { price_name: 'VIP' }],
  ['$650 per group', GROUP],
  ['$650 for 2 · $100 each extra', { ...GROUP, included_guest_count: 2, extra_guest_cents: 10000 }],
])('shows "%s" for %j', async (expectedText, priceList) => {
  await render(<Price tripPackage={createCard(priceList)} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('leaves out the second price with isBaseOnly', async () => {
  const card = createCard({ price_name: 'Adult', price_options: [CHILD] });

  await render(<Price tripPackage={card} isBaseOnly />);

  expect(screen.getByText('$85 adult')).toBeOnTheScreen();
});

test.each([
  [75000, '$750 for 3 people'],
  [65000, ''],
])('words a party total of %i cents on a $650 group trip as "%s"', (totalCents, expectedText) => {
  const card = createCard({ ...GROUP, party_total_cents: totalCents });

  expect(formatPartyTotal(card, 3)).toBe(expectedText);
});
