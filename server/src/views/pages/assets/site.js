// Conveniences only: every page works without this script.

/** Shows a spinner in the pressed button, and drops a second submit of the same form. */
function markSubmitting(event) {
  const form = event.target;
  if (event.defaultPrevented || form.method !== 'post') return;
  if (form.ariaBusy) return event.preventDefault();
  form.ariaBusy = 'true';
  event.submitter?.classList.add('busy');
}

/** Back restores the page as it was left, in the middle of its submit. */
function clearSubmitting() {
  for (const form of document.forms) form.ariaBusy = null;
  for (const button of document.querySelectorAll('.busy')) button.classList.remove('busy');
}

document.addEventListener('submit', markSubmitting);
window.addEventListener('pageshow', clearSubmitting);

// Without a share sheet, the link stays in its text field.
for (const button of navigator.share ? document.querySelectorAll('[data-share]') : []) {
  button.hidden = false;
  button.parentElement.querySelector('[data-share-fallback]').hidden = true;
  // Closing the share sheet rejects.
  button.addEventListener('click', () =>
    navigator.share({ url: button.dataset.share }).catch(console.warn),
  );
}

for (const button of document.querySelectorAll('[data-print]')) {
  button.hidden = false;
  button.addEventListener('click', () => window.print());
}
