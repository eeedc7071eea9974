import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createReview } from '../support/reviewFactories.js';

const COMMAND_PATH = fileURLToPath(new URL('../../src/cli/moderate.js', import.meta.url));

/** Runs the real command, and returns what it printed. */
export async function runModerate(server, ...commandArguments) {
  const env = { ...process.env, DATABASE_URL: server.context.config.databaseUrl };
  const result = await promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], {
    env,
  });
  return result.stdout;
}

export function createTwoStarReview(server, options) {
  return createReview(server, { ...options, rating: 2, text: 'The boat leaked.' });
}

export function postReport(user, targetType, targetId, overrides = {}) {
  const input = { target_type: targetType, target_id: targetId, reason: 'spam', ...overrides };
  return user.api.post('/reports', input);
}

export async function readGuideProfile(server, guide) {
  const [profile] = await server.queryRows('SELECT * FROM guide_profiles WHERE user_id = $1', [
    guide.id,
  ]);
  return profile;
}
