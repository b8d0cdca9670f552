import { tsImport } from 'tsx/esm/api';

export default async () => {
  const { setup } = await tsImport('../../test/support/globalSetup.ts', import.meta.url);
  await setup();
};
