const { load } = require('js-yaml');

// Jest caches the result, whereas each test file would parse the YAML again.
module.exports = {
  process: (source) => ({ code: `module.exports = ${JSON.stringify(load(source))};` }),
};
