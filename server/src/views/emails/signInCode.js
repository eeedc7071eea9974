export function renderSignInCodeEmail({ code, lifetimeMin }) {
  return {
    subject: `${code} is your Trailhand code`,
    text: `Enter ${code} in the app to sign in. It works once, for ${lifetimeMin} minutes.`,
  };
}
