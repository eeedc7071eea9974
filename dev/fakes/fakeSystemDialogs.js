const NOTICE_DURATION_MS = 4000;
const POPUP_POLL_INTERVAL_MS = 200;
const NOTICE_ID = 'preview-system-notice';
const NOTICE_STYLE = `
  position: fixed; inset: auto 12px 12px; max-width: 380px; margin: auto; padding: 12px 14px;
  border-radius: 12px; background: #1e293b; color: #fff; font: 13px/18px system-ui;
  overflow-wrap: anywhere; pointer-events: none; z-index: 1000;
`;

/** Shows what a phone would have passed to the system or to another app. */
function showSystemNotice(text) {
  document.getElementById(NOTICE_ID)?.remove();
  const notice = document.createElement('div');
  Object.assign(notice, { id: NOTICE_ID, role: 'status', textContent: text, style: NOTICE_STYLE });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

export const fakeLinks = {
  openUrl: async (url) => showSystemNotice(`Phone opens: ${url}`),
  openSettings: async () => showSystemNotice('Phone opens: Settings'),
};

export const fakeClipboard = {
  async copyText(text) {
    showSystemNotice(`Clipboard: ${text}`);
    // The browser's clipboard needs a secure context and a permission.
    await navigator.clipboard?.writeText(text).catch(() => {});
  },
};

export const fakeShare = {
  async shareText({ message, url }) {
    showSystemNotice(`Share sheet: ${[message, url].filter(Boolean).join(' ')}`);
  },

  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};

export const fakeBrowser = {
  openPage: async (url) => window.open(url),

  /** Opens a popup, and resolves when the user closes it. */
  async openFlow(url) {
    const popup = window.open(url);
    while (popup && !popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, POPUP_POLL_INTERVAL_MS));
    }
  },
};
