import { createTimeBlock, deleteTimeBlock } from '../../services/schedule/timeBlocks.js';

export function addTimeBlockRoutes(router, context) {
  router.post('/time-blocks', async (req, res) => {
    res.status(201).json(await createTimeBlock(context, req.user, req.body));
  });

  router.delete('/time-blocks/:id', async (req, res) => {
    await deleteTimeBlock(context, req.user, req.params.id);
    res.status(204).end();
  });
}
