import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { useTestServer } from '../support/server.js';
import {
  buildCsv,
  changeImport,
  createImportingGuide,
  postCommit,
  postFile,
  previewFile,
  readFixture,
} from './support.js';

const server = useTestServer();

const FIELDS = [
  'client_name',
  'client_email',
  'client_phone',
  'package_title',
  'local_date',
  'local_time',
  'party_size',
  'amount_cents',
  'paid_cents',
  'note',
  'status',
];
// prettier-ignore
const EXPECTED_ROWS = [
  ['Walt Brennan', 'walt@example.com', '+14065550131', 'Lake crossing', '2027-06-19', '07:30', 2, 48000, 24000, 'Tall, needs the long paddle', 'ready'],
  ["Renée D'Arcy", 'renee@example.com', '+14065550158', 'Lake crossing', '2027-09-04', '07:30', 4, 112075, 0, '', 'ready'],
  ['João Sá', null, '+351912000111', 'Sunset paddle', '2026-10-17', '18:15', 1, 9500, 9500, 'Paid at the ramp', 'ready'],
];

async function preview(content) {
  const fixture = await createImportingGuide(server);
  return { ...fixture, draft: await previewFile(fixture.guide, content) };
}

async function readRows(content) {
  return (await preview(content)).draft.rows;
}

async function readRefusal(content) {
  const { status, body } = await postFile((await createImportingGuide(server)).guide, content);
  return { status, code: body.error?.code };
}

test.each(['plain.csv', 'semicolons.csv', 'windows.csv'])(
  '%s gives the same rows',
  async (name) => {
    const rows = await readRows(readFixture(name));

    expect(rows.map((row) => FIELDS.map((field) => row[field]))).toEqual(EXPECTED_ROWS);
  },
);

test("reads XLSX with Excel's dates, times and numbers", async () => {
  const date = { value: new Date('2027-06-19'), type: Date, format: 'mm/dd/yyyy' };
  const time = { value: 7.5 / 24, type: Number, format: 'h:mm' };
  const content = await writeExcelFile([
    ['Name', 'Phone', 'Trip', 'Date', 'Time', 'People', 'Price'],
    ['Walt Brennan', 4065550131, 'Lake crossing', date, time, 2, 100 / 3],
  ]).toBuffer();

  expect(await readRows(content)).toMatchObject([
    {
      client_phone: '+14065550131',
      local_date: '2027-06-19',
      local_time: '07:30',
      amount_cents: 3333,
    },
  ]);
});

test.each([
  [
    'utf8',
    `Name,Note\nJoão,${'he is the one that wants to go to the lake in the morning '.repeat(5)}`,
  ],
  ['latin1', 'Name\nJoão'],
  ['utf16le', '\ufeffName\tNote\nJoão\tTall'],
])('reads the one accent of a file in %s', async (encoding, text) => {
  expect(await readRows(Buffer.from(text, encoding))).toMatchObject([{ client_name: 'João' }]);
});

test('reads a list of names and emails as clients', async () => {
  const rows = await readRows('First name,Last name,Email\nWalt,Brennan,walt@example.com');

  expect(rows).toMatchObject([{ kind: 'client', client_name: 'Walt Brennan', status: 'ready' }]);
});

test.each([
  [{ date: 'Sat, Jun 19th, 2027' }, { local_date: '2027-06-19' }],
  [{ date: '19-Jun-27' }, { local_date: '2027-06-19' }],
  [{ date: '46557' }, { local_date: '2027-06-19' }],
  [{ date: '6/19/2027 2:15 PM', time: '' }, { local_time: '14:15' }],
  [{ time: '12am' }, { local_time: '00:00' }],
  [{ price: "USD 1'250" }, { amount_cents: 125000 }],
  [{ price: '', deposit: '' }, { amount_cents: 10000 }],
  [{ deposit: 'Yes' }, { paid_cents: 48000 }],
])('reads the cells %j as %j', async (cells, expectedValues) => {
  expect(await readRows(buildCsv(cells))).toMatchObject([{ ...expectedValues, errors: [] }]);
});

test.each([
  [{ name: '' }, 'client_name', 'required'],
  [{ email: 'walt at home' }, 'client_email', 'invalid'],
  [{ trip: 'Spey clinic' }, 'package', 'invalid'],
  [{ date: 'mid July' }, 'local_date', 'invalid'],
  [{ date: 'July 14' }, 'local_date', 'invalid'],
  [{ date: '2027-02-30' }, 'local_date', 'invalid'],
  [{ time: '' }, 'local_time', 'required'],
  [{ people: '2+1' }, 'party_size', 'invalid'],
  [{ people: 7 }, 'party_size', 'slot_full'],
  [{ price: '€480' }, 'amount', 'other_currency'],
  [{ price: '-480' }, 'amount', 'invalid'],
  [{ price: '1.250', deposit: '240.00' }, 'amount', 'invalid'],
  [{ deposit: 500 }, 'paid', 'exceeds_total'],
  [{ paidOn: '2027-03-01' }, 'paid_on', 'date_in_future'],
  [{ shifted: 'x' }, 'row', 'extra_cells'],
])('reports the cells %j on %s as %s', async (cells, field, code) => {
  expect(await readRows(buildCsv(cells))).toMatchObject([
    { status: 'invalid', errors: [{ field, code }] },
  ]);
});

test('skips a row whose status is cancelled', async () => {
  const rows = await readRows(
    'Name,Trip,Date,Time,Status\nWalt,Lake crossing,2027-06-19,8am,Canceled',
  );

  expect(rows).toMatchObject([{ status: 'skipped' }]);
});

describe('dates that read both ways', () => {
  const content = buildCsv({ date: '07/08/2027' });

  test('return 409 from the commit until the order is chosen', async () => {
    const { guide, draft } = await preview(content);

    const { body } = await postCommit(guide, draft).expect(409);

    expect(body.error.code).toBe('import_date_order_required');
  });

  test('follow the chosen order', async () => {
    const { guide, draft } = await preview(content);

    const { rows } = await changeImport(guide, draft, { date_order: 'day_first' });

    expect(rows).toMatchObject([{ local_date: '2027-08-07', status: 'ready' }]);
  });

  test('are not guessed when the other dates use both orders', async () => {
    const rows = await readRows(
      buildCsv({ date: '07/08/2027' }, { date: '07/18/2027' }, { date: '19/07/2027' }),
    );

    expect(rows.map((row) => row.local_date)).toEqual([null, '2027-07-18', '2027-07-19']);
  });
});

describe('a correction', () => {
  test('of a column applies to every row', async () => {
    const { guide, draft } = await preview('Wer,Email\nWalt Brennan,walt@example.com');

    const { rows } = await changeImport(guide, draft, {
      column: { field: 'client_name', index: 0 },
    });

    expect(rows).toMatchObject([{ client_name: 'Walt Brennan', status: 'ready' }]);
  });

  test('of a package applies to every row with that title', async () => {
    const { guide, draft, sunset } = await preview(
      buildCsv({ trip: 'Dusk' }, { trip: 'dusk', name: 'Ida Berg' }),
    );
    const change = { package_choice: { title: 'Dusk', package_id: sunset.id } };

    const { rows } = await changeImport(guide, draft, change);

    expect(rows.map((row) => row.package_title)).toEqual(['Sunset paddle', 'Sunset paddle']);
  });

  test('of a cell makes its row ready', async () => {
    const { guide, draft } = await preview(buildCsv({ date: 'mid July' }));

    const { rows } = await changeImport(guide, draft, {
      row: { row_number: 2, local_date: '2027-07-15' },
    });

    expect(rows).toMatchObject([{ local_date: '2027-07-15', status: 'ready' }]);
  });
});

test.each(
  [
    ['no bytes', '', 400, 'import_file_empty'],
    ['only a header', 'Name,Email', 400, 'import_file_empty'],
    ['a PDF', '%PDF-1.7', 400, 'import_file_unreadable'],
    ['an unclosed quote', 'Name,Note\nWalt,"tall\nIda,short', 400, 'import_quote_unclosed'],
    ['5,001 rows', `Name${'\nWalt'.repeat(5001)}`, 400, 'import_too_many_rows'],
    ['more than 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 413, 'import_file_too_large'],
    [
      'more than 50 MB unpacked',
      zipSync({ 'a.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 }),
      413,
      'import_content_too_large',
    ],
  ].map(([description, content, status, code]) => ({ description, content, status, code })),
)('returns $status for a file with $description', async ({ content, status, code }) => {
  expect(await readRefusal(content)).toEqual({ status, code });
});
