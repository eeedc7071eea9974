/** The two accounts that have a password; dev/README.md at the repository's root lists them. */
export const GUIDE_LOGIN_EMAIL = 'nora@trailhand.test';
export const CLIENT_LOGIN_EMAIL = 'jo@trailhand.test';
export const LOGIN_PASSWORD = 'trailhand-dev';
