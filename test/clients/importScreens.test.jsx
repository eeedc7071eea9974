import { fireEvent, screen } from '@testing-library/react-native';

import ImportPreviewScreen from '../../src/screens/guide/clients/ImportPreviewScreen';
import ImportScreen from '../../src/screens/guide/clients/ImportScreen';
import { createPage, GUIDE_USER, NETWORK_FAILURE, pressButton, renderScreen } from '../support';
import { IMPORT_PREVIEW, IMPORT_ROW } from './fixtures';

const UPDATE_ROUTE = 'PATCH /me/imports/import-1';
const COMMIT_ROUTE = 'POST /me/imports/import-1/commit';

function renderPreview(overrides) {
  return renderScreen(ImportPreviewScreen, {
    user: GUIDE_USER,
    params: { importId: 'import-1' },
    api: {
      'GET /me/imports/import-1': { ...IMPORT_PREVIEW, ...overrides },
      'GET /me/packages': createPage([]),
      [UPDATE_ROUTE]: IMPORT_PREVIEW,
      [COMMIT_ROUTE]: NETWORK_FAILURE,
    },
  });
}

test('a file over 5 MB is refused without an upload', async () => {
  const document = { name: 'season.xlsx', size: 6_000_000, file: {} };
  const { getRequests } = await renderScreen(ImportScreen, {
    user: GUIDE_USER,
    api: { 'GET /me/imports': { items: [] } },
    services: { documents: { pickDocument: async () => document } },
  });

  await pressButton('Choose a file');
  await screen.findByText(/larger than 5 MB/);

  expect(getRequests('POST /me/imports')).toEqual([]);
});

test('an ambiguous date asks for the order', async () => {
  const { getRequests } = await renderPreview({
    ambiguous_date: { text: '07/08/2027', month_first: '2027-07-08', day_first: '2027-08-07' },
  });

  await pressButton(/August 7, 2027/);

  expect(getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { date_order: 'day_first' } }]);
});

test('the row editor sends only the corrected cell', async () => {
  const error = { field: 'client_email', code: 'invalid', value: 'hank', limit: null, message: '' };
  const row = { ...IMPORT_ROW, status: 'invalid', client_email: null, errors: [error] };
  const { getRequests } = await renderPreview({ rows: [row] });
  await pressButton('Fix, row 2');

  fireEvent.changeText(screen.getByDisplayValue('hank'), 'hank@example.com');
  await pressButton('Save');

  expect(getRequests(UPDATE_ROUTE)[0].body).toEqual({
    row: { row_number: 2, is_skipped: false, client_email: 'hank@example.com' },
  });
});

test('a row that overlaps another trip names it', async () => {
  const trip = { package_title: 'Sunset paddle', local_date: '2027-07-14', local_time: '09:00' };

  await renderPreview({ rows: [{ ...IMPORT_ROW, conflict: { reason: 'overlap', ...trip } }] });

  expect(await screen.findByText(/Overlaps Sunset paddle on .*Jul 14, 9:00/)).toBeOnTheScreen();
});

test('a commit sends no reminders unless the guide opts in', async () => {
  const { getRequests } = await renderPreview();

  await pressButton('Import 1 booking');

  expect(getRequests(COMMIT_ROUTE)).toMatchObject([
    { params: { send_reminders: false, expected_ready_count: 1 } },
  ]);
});
