import {
  checkSlug,
  getOwnGuideProfile,
  markLinkShared,
  saveGuideProfile,
} from '../../services/catalog/guideProfiles.js';
import { deleteProfilePhoto, setProfilePhoto } from '../../services/catalog/profilePhotos.js';
import { listTimeZones, lookUpTimeZone } from '../../services/catalog/timeZones.js';
import { startPayoutOnboarding } from '../../services/payments/payouts.js';
import { getPhoneRegion } from '../headers.js';
import { getUploadedPhoto } from '../uploads.js';

export function addGuideProfileRoutes(router, context) {
  router.get('/me/guide-profile', async (req, res) => {
    res.json(await getOwnGuideProfile(context, req.user));
  });

  router.put('/me/guide-profile', async (req, res) => {
    res.json(await saveGuideProfile(context, req.user, req.body, getPhoneRegion(req)));
  });

  router.post('/me/guide-profile/photo', async (req, res) => {
    res.json(await setProfilePhoto(context, req.user, getUploadedPhoto(req)));
  });

  router.delete('/me/guide-profile/photo', async (req, res) => {
    await deleteProfilePhoto(context, req.user);
    res.status(204).end();
  });

  router.put('/me/guide-profile/link-shared', async (req, res) => {
    await markLinkShared(context, req.user);
    res.status(204).end();
  });

  router.get('/slug-availability', async (req, res) => {
    res.json(await checkSlug(context, req.user, req.query.slug));
  });

  router.get('/time-zones', async (req, res) => {
    res.json(await listTimeZones(context));
  });

  router.get('/time-zones/lookup', async (req, res) => {
    res.json(await lookUpTimeZone(context, req.user, req.query));
  });

  router.post('/me/payout-onboarding', async (req, res) => {
    res.json(await startPayoutOnboarding(context, req.user));
  });
}
