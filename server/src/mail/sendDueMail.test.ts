import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';
import type { World } from '../../../test/support/world';
import { queueMail } from './queueMail';

const mail = { to: 'kasir@example.com', subject: 'Undangan', text: 'Selamat datang' };

function commitMail(world: World) {
  return world.db.transaction().execute((commit) => queueMail(commit, mail, world.clock.now()));
}

test('mail is sent after its commit', async ({ world }) => {
  await commitMail(world);

  await world.runDueWork();

  expect(world.mailer.inbox()).toMatchObject([mail]);
});

test('mail from a commit that fails is never sent', async ({ world }) => {
  const commit = await world.db.startTransaction().execute();
  await queueMail(commit, mail, world.clock.now());
  await commit.rollback().execute();

  await world.runDueWork();

  expect(world.mailer.inbox()).toEqual([]);
});

test('mail that meets a time-out is sent again a minute later', async ({ world }) => {
  await commitMail(world);
  world.mailer.setNextOutcome('timeout');
  await world.runDueWork();
  expect(world.mailer.inbox()).toEqual([]);

  await world.advanceMinutes(1);

  expect(world.mailer.inbox()).toMatchObject([mail]);
});

test('refused mail is not sent again', async ({ world }) => {
  await commitMail(world);
  world.mailer.setNextOutcome('refuse');
  await world.runDueWork();

  await world.advanceMinutes(60);

  expect(world.mailer.inbox()).toEqual([]);
});

test('mail that still fails after four days is given up', async ({ world }) => {
  await commitMail(world);
  world.mailer.setNextOutcome('timeout');
  await world.advanceMinutes(4 * 24 * 60);

  await world.advanceMinutes(60);

  expect(world.mailer.inbox()).toEqual([]);
});

test('the address and text are not kept once the mail has gone', async ({ world }) => {
  await commitMail(world);

  await world.runDueWork();

  expect(await world.db.selectFrom('outgoingMail').selectAll().execute()).toEqual([]);
});
