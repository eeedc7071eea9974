import { constants } from 'node:zlib';
import compression from 'compression';

/** For a response that repeats much of its text, which the fastest level already removes. */
export const compressResponse = compression({ level: constants.Z_BEST_SPEED });
