import { phone, renderApp } from '../test/app';
import { press, see } from '../test/user';

test("storage that can't be written is explained, and the app starts once it can", async () => {
  await phone.database.query('PRAGMA query_only = ON');
  renderApp();
  await see(/couldn't open its data/);

  await phone.database.query('PRAGMA query_only = OFF');
  await press('Try again');

  expect(await see('Send code')).toBeVisible();
});
