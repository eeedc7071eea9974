import { Piscina } from 'piscina';
import { createUnpackedSizeError } from '../domain/clients/importLimits.js';
import { ApiError } from '../domain/errors.js';

/**
 * Reads spreadsheets on a low-priority thread with a bounded heap, so that a large file neither
 * stalls other requests nor exhausts the process's memory.
 */
export function createSpreadsheetReader() {
  const pool = new Piscina({
    filename: new URL('./spreadsheetWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    // The thread ends, and frees its heap, while a large commit is still writing.
    idleTimeout: 2000,
    niceIncrement: 10,
    resourceLimits: { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 4 },
  });

  async function readSheets(path) {
    const { sheets, refusal } = await pool.run(path, { name: 'readSheets' }).catch((error) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? createUnpackedSizeError() : error;
    });
    if (refusal) throw new ApiError(refusal.code, refusal.message, refusal.details);
    return sheets;
  }

  return {
    readSheets,
    readImportRows: (input) => pool.run(input, { name: 'readImportRows' }),
    close: () => pool.destroy(),
  };
}
