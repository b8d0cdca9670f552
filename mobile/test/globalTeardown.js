const { tsImport } = require('tsx/esm/api');

module.exports = async () => {
  const { teardown } = await tsImport('../../test/support/globalSetup.ts', __filename);
  await teardown();
};
