import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const eta = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)) });

export function renderDevPage(templateName, data) {
  return eta.render(templateName, data);
}
