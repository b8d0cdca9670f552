import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { TOTP } from 'otpauth';
import { expect } from 'vitest';
import { addOperator, createVisitor } from '../../test/support/backOffice';
import { test } from '../../test/support/serverTest';
import { runOperatorCommand } from './back-office/operators/runOperatorCommand';

test('what the create command prints is enough to sign in', async ({ world }) => {
  const { databaseUrl, secret } = world.services.settings;
  const email = 'first@example.com';
  const command = ['--import', 'tsx', 'server/src/operator.ts', 'create', email];
  const env = { ...process.env, DATABASE_URL: databaseUrl, SECRET: secret };

  const { stdout } = await promisify(execFile)(process.execPath, command, { env });

  const password = /^Password +(\S+)/m.exec(stdout)[1];
  const authenticator = new TOTP({ secret: /^Key +(\S+)/m.exec(stdout)[1] });
  const code = authenticator.generate({ timestamp: world.clock.now().getTime() });
  const visitor = createVisitor(world.url);
  await visitor.get('/back-office/sign-in');
  expect((await visitor.submit('/back-office/sign-in', { email, password, code })).path).toBe('/back-office/review');
});

test('an operator is not created twice', async ({ world }) => {
  const { email } = await addOperator(world);

  await expect(runOperatorCommand(world.services, ['create', email.toUpperCase()])).rejects.toThrow(
    'already an operator',
  );
});

test.for([
  [['reset', 'nobody@example.com'], 'is not an operator'],
  [['create', 'not an address'], 'Usage:'],
  [[], 'Usage:'],
])('the arguments %j are refused with the reason', async ([words, reason], { world }) => {
  await expect(runOperatorCommand(world.services, words)).rejects.toThrow(reason);
});
