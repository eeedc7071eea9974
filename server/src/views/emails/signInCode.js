import { renderEmail } from './layout.js';

export function renderSignInCodeEmail({ code, lifetimeMin }) {
  return renderEmail({
    subject: `${code} is your Trailhand code`,
    heading: 'Your sign-in code',
    paragraphs: [
      `Enter this code where you asked for it, in the app or on the website. It works once, for ${lifetimeMin} minutes.`,
    ],
    code,
    footer: 'If you did not ask for it, ignore this email. Nobody can sign in without the code.',
  });
}
