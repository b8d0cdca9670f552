import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { migrations as phoneMigrations } from '../../mobile/src/offline/migrations';
import { migrations as serverMigrations } from '../../server/src/db/migrations';

// A database that has run a migration never runs it again, so an edit would miss it. At each release, raise the counts.
test.each([
  ['server', Object.entries(serverMigrations).slice(0, 32), 'b6d9a40b4526bace'],
  ['phone', phoneMigrations.slice(0, 4), '69f075d7bfa08afa'],
])("the %s's released migrations have not changed", (_side, released, fingerprint) => {
  expect(createHash('sha256').update(JSON.stringify(released)).digest('hex').slice(0, 16)).toBe(fingerprint);
});
