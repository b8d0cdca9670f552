const { readdirSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { join } = require('node:path');

/** The batches that share the screens' tests. Each loads and warms up the app, so there is at most one for each core. */
exports.batches = readdirSync(__dirname)
  .filter((name) => name.endsWith('.test.js'))
  .slice(0, availableParallelism())
  .map((name) => join(__dirname, name));
