import { authenticatorFor } from '../../server/src/back-office/operators/credentials';
import { createOperator } from '../../server/src/back-office/operators/manageOperators';
import type { OperatorRow } from '../../server/src/db/tables/operators';
import type { Services } from '../../server/src/services';
import type { Demo } from './Demo';

export type OperatorCredentials = { email: string; password: string; code: string };

const EMAIL = 'operator@example.com';
const PASSWORD = 'demo-operator';

export async function seedOperator({ services }: Demo): Promise<void> {
  if (!(await findDemoOperator(services))) await createOperator(services, EMAIL, PASSWORD);
}

/** Plays the demo operator's authenticator app. A real one would disagree with a clock that has been moved. */
export async function demoOperatorCredentials(services: Services): Promise<() => OperatorCredentials> {
  const operator = await findDemoOperator(services);
  if (!operator) throw new Error('The demo operator has not been seeded');

  const authenticator = authenticatorFor(services.settings.secret, operator);
  return () => ({
    email: EMAIL,
    password: PASSWORD,
    code: authenticator.generate({ timestamp: services.clock.now().getTime() }),
  });
}

function findDemoOperator({ db }: Services): Promise<OperatorRow | undefined> {
  return db.selectFrom('operators').selectAll().where('email', '=', EMAIL).executeTakeFirst();
}
