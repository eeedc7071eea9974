import { screen } from '@testing-library/react-native';

import { PACKAGE } from '../catalog/fixtures';
import { createErrorResponse, createPage, pressButton, pressByRole } from '../support';
import { renderCalendar } from './renderScreens';

const LONG_PACKAGE = { ...PACKAGE, id: 'package-2', title: 'Full day float' };

async function selectPackage(title) {
  await pressButton(/^Package,/);
  await pressByRole('radio', new RegExp(title));
}

test('offers the packages of every page', async () => {
  const getPage = ({ params }) =>
    params.cursor ? createPage([LONG_PACKAGE]) : { items: [PACKAGE], next_cursor: 'next' };
  await renderCalendar([], { 'GET /me/packages': getPage });
  await pressButton('Add a departure');

  await pressButton(/^Package,/);

  expect(await screen.findByRole('radio', { name: /Full day float/ })).toBeOnTheScreen();
});

test('withdraws a conflict warning when the package changes', async () => {
  const conflict = createErrorResponse(409, 'slot_conflict', { details: { reason: 'blocked' } });
  await renderCalendar([], {
    'GET /me/packages': createPage([PACKAGE, LONG_PACKAGE]),
    'POST /packages/package-2/slots': conflict,
  });
  await pressButton('Add a departure');
  await selectPackage(LONG_PACKAGE.title);
  await pressButton('Add departure');
  await screen.findByText('Add anyway');

  await selectPackage(PACKAGE.title);

  expect(screen.getByRole('button', { name: 'Add departure' })).toBeOnTheScreen();
});
