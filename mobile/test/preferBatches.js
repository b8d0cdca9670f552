/** A full run finds both the batches and the files that they hold, and keeps the batches. Named files run alone. */
module.exports = (paths) => {
  const batches = paths.filter((path) => path.startsWith(__dirname));
  const chosen = batches.length > 0 ? batches : paths;
  return { filtered: chosen.map((test) => ({ test })) };
};
