import { icons as lucide } from '@iconify-json/lucide';

/** Returns a decorative Lucide icon as SVG markup. */
export function renderIcon(name) {
  const { body } = lucide.icons[lucide.aliases[name]?.parent ?? name];
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">${body}</svg>`;
}
