import { signInToBackOffice } from './backOffice';
import type { Shop } from './shop';
import type { World } from './world';

/** A new operator, looking at the oldest case. */
export async function openFirstCase(world: World) {
  const operator = await signInToBackOffice(world);
  const [first] = (await world.cases()).filter(({ closedAt }) => closedAt === null);
  const path = `/back-office/cases/${first?.id}`;
  const settle = (typed = {}) => operator.submit(`${path}/remedy`, { reason: 'The acquirer confirmed it', ...typed });
  return {
    ...operator,
    settle,
    view: () => operator.get(path),
    close: (reason: string) => operator.submit(`${path}/close`, { reason }),
    credit: ({ nmid, businessName }: Shop, typed = {}) => settle({ nmid, businessName, ...typed }),
  };
}
