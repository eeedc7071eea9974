import { createNotFoundError } from '../domain/errors.js';
import { isUuid } from '../domain/uuids.js';

export {
  createBodyValidator,
  createQueryValidator,
  createSchemaValidator,
} from '../middleware/inputValidators.js';

/** Returns a path parameter that must be a UUID. Anything else gives the 404 page. */
export function readIdParameter(req, name = 'id') {
  const id = req.params[name];
  if (!isUuid(id)) throw createNotFoundError('page', id);
  return id;
}
