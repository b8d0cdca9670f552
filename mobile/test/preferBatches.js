/** A full run finds both the batches and the files that they hold, and keeps the batches. Named files run alone. */
module.exports = (paths) => {
  const hasBatches = paths.some((path) => path.startsWith(__dirname));
  const chosen = hasBatches ? paths.filter((path) => !path.endsWith('.test.tsx')) : paths;
  return { filtered: chosen.map((test) => ({ test })) };
};
