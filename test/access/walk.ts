import type { FastifySchema } from 'fastify';
import { sql } from 'kysely';
import { createServer } from '../../server/src/createServer';
import type { World } from '../support/world';
import { exampleBodies, exampleQueries } from './exampleBodies';

/** Tables that name a merchant, but whose rows are the operator's and have no route in the app. */
const OPERATORS_TABLES = ['cases', 'audit_log'];

/** Every route that the server registers, as `GET /home`, with who may call it. */
export async function registeredRoutes(world: World) {
  const routes: { name: string; access?: string; schema?: FastifySchema }[] = [];
  const { http } = createServer(world.services);
  http.addHook('onRoute', ({ method, url, config, schema }) => {
    const methods = [method].flat().filter((name) => name !== 'HEAD');
    routes.push(...methods.map((name) => ({ name: `${name} ${url}`, access: config?.access, schema })));
  });
  await http.ready();
  await http.close();
  return routes;
}

/** A shop's rows in every table that has ids of its own, by table. */
export async function belongingsOf({ db }: World, merchantId: string) {
  const tables = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name in ('id', 'merchant_id') and table_name <> all(${OPERATORS_TABLES})
    group by 1 having count(*) = 2`.execute(db);

  const members = await db
    .selectFrom('members')
    .selectAll()
    .select('uid as id')
    .where('merchantId', '=', merchantId)
    .orderBy('uid')
    .execute();
  const belongings: Record<string, { id: string }[]> = { members };
  for (const { name } of tables.rows) {
    const query = sql<{ id: string }>`select * from ${sql.table(name)} where merchant_id = ${merchantId} order by id`;
    belongings[name] = (await query.execute(db)).rows;
  }
  return belongings;
}

/** Calls each route once or, if it takes an id, once for everything that the shop has. */
export async function walk(world: World, routes: { name: string }[], merchantId: string, token?: string) {
  const ids = [
    merchantId,
    ...Object.values(await belongingsOf(world, merchantId)).flatMap((rows) => rows.map(({ id }) => id)),
  ];
  const headers = token ? { authorization: `Bearer ${token}` } : {};

  // Routes that make something go last, or the caller would have things of its own under these ids.
  const makes = ({ name }) => name.startsWith('POST') && !name.includes(':');
  const replies = [];
  for (const { name } of [...routes.filter((route) => !makes(route)), ...routes.filter(makes)]) {
    const [method, path] = name.split(' ');
    const calls = ids.map((id) => ({ id, url: path.replace(/:\w+/g, id), payload: exampleBodies(world, id)[name] }));
    const takesAnId = JSON.stringify([calls[0].url, calls[0].payload]).includes(ids[0]);
    for (const { id, ...call } of takesAnId ? calls : calls.slice(0, 1)) {
      const reply = await world.server.http.inject({ ...call, method, headers, query: exampleQueries[name] });
      replies.push({
        route: name,
        sentId: id,
        status: reply.statusCode,
        goesTo: reply.headers.location,
        body: reply.body,
      });
      // A caller who must first sign in gets no further with another id.
      if (reply.statusCode === 401 || reply.headers.location === '/back-office/sign-in') break;
    }
  }
  return replies;
}
