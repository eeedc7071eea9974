import {
  addPackagePhoto,
  deletePackagePhoto,
  reorderPackagePhotos,
} from '../../services/catalog/photos.js';
import { getUploadedPhoto } from '../uploads.js';

export function addPhotoRoutes(router, context) {
  router.post('/packages/:id/photos', async (req, res) => {
    const image = getUploadedPhoto(req);
    res.status(201).json(await addPackagePhoto(context, req.user, req.params.id, image, req.query));
  });

  router.put('/packages/:id/photo-order', async (req, res) => {
    res.json(await reorderPackagePhotos(context, req.user, req.params.id, req.body.photo_ids));
  });

  router.delete('/packages/:id/photos/:photoId', async (req, res) => {
    await deletePackagePhoto(context, req.user, req.params.id, req.params.photoId);
    res.status(204).end();
  });
}
