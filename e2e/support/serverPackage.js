const { createRequire } = require('node:module');
const path = require('node:path');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Loads one of the server's dependencies, which these tests need installed anyway. */
const requireFromServer = createRequire(path.join(SERVER_DIRECTORY, 'package.json'));

module.exports = { SERVER_DIRECTORY, requireFromServer };
