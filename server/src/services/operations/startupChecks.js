import { listPendingMigrations } from '../../database/pendingMigrations.js';
import { convertToLowerCase, findDatabaseLocale } from '../../queries/operations/health.js';

// The C locale changes only ASCII letters, and a Turkish one maps I to a dotless letter.
const LOCALE_TEST_TEXT = 'IЖ';

async function assertSearchableLocale({ database }) {
  const { encoding, locale } = await findDatabaseLocale(database).catch((error) => {
    const reason = error.message || error.code;
    throw new Error(`Cannot use the database of DATABASE_URL: ${reason}`, { cause: error });
  });
  const isSearchable =
    encoding === 'UTF8' &&
    (await convertToLowerCase(database, LOCALE_TEST_TEXT)) === LOCALE_TEST_TEXT.toLowerCase();
  if (!isSearchable) {
    throw new Error(
      `The database has encoding ${encoding} and locale ${locale}, in which search cannot ignore case. Create it with encoding UTF8 and a locale such as C.UTF-8 or en_US.UTF-8.`,
    );
  }
}

async function assertMigrated({ database }) {
  const pendingNames = await listPendingMigrations(database);
  if (pendingNames.length > 0) {
    throw new Error(
      `The database has pending migrations, starting with ${pendingNames[0]}. Run "npm run migrate".`,
    );
  }
}

async function assertPhotoDirectoryWritable({ config, photoStorage }) {
  await photoStorage.verifyWritable().catch((error) => {
    const message = `PHOTO_DIRECTORY ${config.photoDirectory} is not writable: ${error.code}`;
    throw new Error(message, { cause: error });
  });
}

/** Throws an error for the operator, naming the cause, unless the server can do its work. */
export async function runStartupChecks(context) {
  await assertSearchableLocale(context);
  await assertMigrated(context);
  await assertPhotoDirectoryWritable(context);
}
