import { isDatabaseUp } from '../../services/operations/health.js';

export function addHealthRoutes(router, context) {
  router.get('/health', async (req, res) => {
    const isUp = await isDatabaseUp(context);
    res.status(isUp ? 200 : 503).json({ database: isUp ? 'up' : 'down' });
  });
}
