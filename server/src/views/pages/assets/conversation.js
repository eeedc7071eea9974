// Shows new messages without a reload. Each request marks them as read and leads to the rendered
// page, so a hidden tab does not ask.

const POLL_INTERVAL_MS = 5000;

const thread = document.getElementById('thread');

async function updateThread() {
  if (document.hidden) return;
  const body = new URLSearchParams({ intent: 'read' });
  const response = await fetch(thread.dataset.path, { method: 'POST', body });
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const entry of page.querySelectorAll('#thread > .entry')) {
    const shownEntry = document.getElementById(entry.id);
    if (!shownEntry) thread.append(entry);
    else if (shownEntry.innerHTML !== entry.innerHTML) shownEntry.replaceWith(entry);
  }
}

async function pollThread() {
  await updateThread().catch(console.warn);
  setTimeout(pollThread, POLL_INTERVAL_MS);
}

pollThread();
