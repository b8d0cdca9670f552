const { tsImport } = require('tsx/esm/api');

module.exports = async () => {
  const { setup } = await tsImport('../../test/support/globalSetup.ts', __filename);
  await setup();
};
