import { commitImport, deleteImport } from '../../services/clients/importCommits.js';
import {
  createImport,
  getImport,
  listImports,
  updateImport,
} from '../../services/clients/imports.js';
import { getPhoneRegion } from '../headers.js';

export function addImportRoutes(router, context) {
  router.post('/me/imports', async (req, res) => {
    const file = req.files?.find(({ fieldname }) => fieldname === 'file');
    // A multipart header cannot carry every name, so the app also sends it as a field.
    const fileName = req.body.file_name ?? file?.originalname;
    const request = { user: req.user, file, fileName, phoneRegion: getPhoneRegion(req) };
    res.status(201).json(await createImport(context, request));
  });

  router.get('/me/imports', async (req, res) => {
    res.json(await listImports(context, req.user));
  });

  router.get('/me/imports/:id', async (req, res) => {
    res.json(await getImport(context, req.user, req.params.id));
  });

  router.patch('/me/imports/:id', async (req, res) => {
    res.json(await updateImport(context, req.user, req.params.id, req.body));
  });

  router.post('/me/imports/:id/commit', async (req, res) => {
    res.json(await commitImport(context, req.user, req.params.id, req.query));
  });

  router.delete('/me/imports/:id', async (req, res) => {
    res.json(await deleteImport(context, req.user, req.params.id));
  });
}
