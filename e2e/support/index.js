const { expect } = require('@playwright/test');

const { capturePage, captureScreen } = require('./captureScreen');
const { createEmail } = require('./createApi');
const { getDateFromToday } = require('./dates');
const factories = require('./factories');
const { test } = require('./fixtures');
const { signInWithCode, signUp } = require('./signIn');

const SEED_GUIDE_EMAIL = 'nora@trailhand.test';
const SEED_CLIENT_EMAIL = 'jo@trailhand.test';

module.exports = {
  test,
  expect,
  capturePage,
  captureScreen,
  createEmail,
  getDateFromToday,
  signInWithCode,
  signUp,
  SEED_GUIDE_EMAIL,
  SEED_CLIENT_EMAIL,
  ...factories,
};
