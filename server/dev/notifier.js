/** Records each push in `messages`. While `isFailing` is true, send() rejects instead. */
export function createFakeNotifier() {
  const notifier = {
    messages: [],
    isFailing: false,
    async send(userId, title, body) {
      if (notifier.isFailing) throw new Error('the fake notifier is set to fail');
      notifier.messages.push({ userId, title, body });
    },
  };
  return notifier;
}
