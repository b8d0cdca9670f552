const { batches } = require('./batches');

/** A full run finds both the batches and the files that they hold, and keeps the batches. Named files run alone. */
module.exports = (paths) => {
  const isFullRun = batches.every((batch) => paths.includes(batch));
  const chosen = isFullRun ? [...batches, ...paths.filter((path) => path.endsWith('.test.ts'))] : paths;
  return { filtered: chosen.map((test) => ({ test })) };
};
