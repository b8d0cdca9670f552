import { tsImport } from 'tsx/esm/api';

export default async () => {
  const { teardown } = await tsImport('../../test/support/globalSetup.ts', import.meta.url);
  await teardown();
};
