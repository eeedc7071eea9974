import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores photo files in a directory, which the server also serves under /photos. */
export function createPhotoStorage(directory) {
  return {
    async saveFile(fileName, bytes) {
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, fileName), bytes);
    },
    deleteFile: (fileName) => rm(path.join(directory, fileName), { force: true }),
  };
}
