import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { SALES_CSV_COLUMNS } from '../../serializers/payments/sales.js';
import { exportSales, getDueBookings, getSales } from '../../services/payments/sales.js';

const CSV_OPTIONS = {
  columns: SALES_CSV_COLUMNS,
  header: true,
  // Excel reads a file without the byte-order mark in the system's legacy encoding.
  bom: true,
  escape_formulas: true,
  record_delimiter: 'windows',
  // With CRLF as the record delimiter, a lone CR or LF would otherwise stay unquoted.
  quoted_match: /[\r\n]/,
};

export function addSalesRoutes(router, context) {
  router.get('/me/sales', async (req, res) => {
    res.json(await getSales(context, req.user, req.query));
  });

  router.get('/me/sales/due', async (req, res) => {
    res.json(await getDueBookings(context, req.user, req.query));
  });

  router.get('/me/sales.csv', async (req, res) => {
    const { fileName, rows } = await exportSales(context, req.user, req.query);
    res.attachment(fileName);
    try {
      await pipeline(rows, stringify(CSV_OPTIONS), res);
    } catch (error) {
      // A reader that disconnects is not a failure of the server.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    }
  });
}
