import { formatCardSummary } from '../../src/lib/search/packageCards';
import { createCard } from './fixtures';

test.each([
  ['2027-06-12', 'Next: Jun 12'],
  ['2028-03-04', 'Next: Mar 4, 2028'],
])('a card whose next slot is on %s ends with "%s"', (localDate, expectedText) => {
  const card = createCard({ next_slot: { local_date: localDate, local_time: '09:00' } });

  const summary = formatCardSummary(card).replaceAll('\u00a0', ' ');

  expect(summary.split(' · ').at(-1)).toBe(expectedText);
});
