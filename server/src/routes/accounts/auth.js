import { signOut } from '../../services/accounts/sessions.js';
import {
  requestSignInCode,
  signInWithCode,
  signInWithPassword,
} from '../../services/accounts/signIn.js';

export function addAuthRoutes(router, context) {
  router.post('/auth/code/request', async (req, res) => {
    await requestSignInCode(context, req.body, req.ip);
    res.status(204).end();
  });

  router.post('/auth/code/verify', async (req, res) => {
    res.json(await signInWithCode(context, req.body, req.ip));
  });

  router.post('/auth/password', async (req, res) => {
    res.json(await signInWithPassword(context, req.body, req.ip));
  });

  router.delete('/auth/session', async (req, res) => {
    await signOut(context, req.user);
    res.status(204).end();
  });
}
