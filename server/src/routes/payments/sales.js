import { SALES_CSV_COLUMNS } from '../../serializers/payments/sales.js';
import { exportSales, getDueBookings, getSales } from '../../services/payments/sales.js';
import { sendCsv } from '../csv.js';

export function addSalesRoutes(router, context) {
  router.get('/me/sales', async (req, res) => {
    res.json(await getSales(context, req.user, req.query));
  });

  router.get('/me/sales/due', async (req, res) => {
    res.json(await getDueBookings(context, req.user, req.query));
  });

  router.get('/me/sales.csv', async (req, res) => {
    await sendCsv(res, SALES_CSV_COLUMNS, await exportSales(context, req.user, req.query));
  });
}
