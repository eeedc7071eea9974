import { describe, expect, test } from 'vitest';
import { updateAccount } from '../../src/services/accounts/accounts.js';
import { saveGuideProfile } from '../../src/services/catalog/guideProfiles.js';
import { buildProfileInput } from '../support/catalogFactories.js';
import { createGuide } from '../support/factories.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

// Each service gets the user as a request that was authenticated before the deletion has it.
describe.each([
  ['updateAccount', (user) => updateAccount(server.context, user, { display_name: 'Nora Lind' })],
  ['saveGuideProfile', (user) => saveGuideProfile(server.context, user, buildProfileInput())],
])('%s after the deletion has committed', (serviceName, writeProfile) => {
  test('fails with 401 and restores nothing', async () => {
    const guide = await createGuide(server, { bio: 'Born on the lake.' });
    await guide.api.delete('/me').expect(204);

    await expect(writeProfile(guide)).rejects.toMatchObject({ status: 401 });

    expect(
      await server.queryRows(
        'SELECT display_name, bio FROM users JOIN guide_profiles ON user_id = id',
      ),
    ).toEqual([{ display_name: 'Former member', bio: '' }]);
  });
});
