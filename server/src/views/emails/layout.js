import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });

/**
 * @typedef {object} EmailContent Every value is plain text.
 * @property {string} subject
 * @property {string} heading
 * @property {string[]} paragraphs
 * @property {string} [code] A sign-in code, shown large.
 * @property {{ author: string, text: string }} [quote] A message that a user wrote.
 * @property {Array<{ label: string, value?: string, url?: string }>} [details] A row without a
 *   value is left out.
 * @property {{ label: string, url: string }} [action]
 * @property {string} footer Why the recipient gets this email.
 */

function renderText({ heading, paragraphs, code, quote, details, action, footer }) {
  const detailLines = details.map(({ label, value, url }) =>
    [`${label}: ${value}`, url].filter(Boolean).join('\n'),
  );
  const blocks = [
    heading,
    ...paragraphs,
    code,
    quote && `${quote.author} wrote:\n${quote.text}`,
    detailLines.join('\n'),
    action && `${action.label}: ${action.url}`,
    `Trailhand\n${footer}`,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

/**
 * Renders the branded layout, and returns `{ subject, text, html }` for `mailer.send`.
 * @param {EmailContent} content
 */
export function renderEmail({ details = [], ...content }) {
  const view = { ...content, details: details.filter(({ value }) => value) };
  return {
    subject: content.subject.replaceAll(/\s+/g, ' '),
    text: renderText(view),
    html: eta.render('layout', view),
  };
}
