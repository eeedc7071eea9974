import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores photo files in a directory, which the server also serves under /photos. */
export function createPhotoStorage(directory) {
  async function saveFile(fileName, bytes) {
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, fileName), bytes);
  }

  function deleteFile(fileName) {
    return rm(path.join(directory, fileName), { force: true });
  }

  /** Rejects unless a file can be saved and deleted. */
  async function verifyWritable() {
    const fileName = `.write-test-${randomUUID()}`;
    await saveFile(fileName, fileName);
    await deleteFile(fileName);
  }

  return { saveFile, deleteFile, verifyWritable };
}
