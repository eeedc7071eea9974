const UNNAMED_LABELS = { base: 'Standard', extra_guest: 'Extra guest' };

/** '2 × Child'. */
export function formatQuantity(item) {
  return `${item.quantity} × ${item.name || UNNAMED_LABELS[item.kind]}`;
}

/** '2 × Adult, 2 × Child, 1 × Lunch'. It is empty for a party without options. */
export function formatOptions(items) {
  const hasGuestOption = items.some((item) => item.kind === 'guest');
  const kinds = hasGuestOption ? ['base', 'guest', 'extra'] : ['extra'];
  return items
    .filter((item) => kinds.includes(item.kind))
    .map(formatQuantity)
    .join(', ');
}
