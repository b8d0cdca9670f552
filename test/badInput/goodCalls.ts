import { NOTICE_PATH } from '../../server/src/ports/PaymentGateway';
import { exampleBodies, exampleQueries } from '../access/exampleBodies';
import { belongingsOf } from '../access/walk';
import { addApplicant } from '../support/backOfficeTest';
import { askForCode, makeInvoice } from '../support/invoices';
import type { Shop } from '../support/shop';
import type { World } from '../support/world';
import { NEW_ID, PIN_VERIFIER, type Parts } from './caller';

/** Gives a function that lists calls to a route which may be good, one for each thing that the shop has. */
export async function prepareCalls(world: World, shop: Shop, operator) {
  const invoice = await makeInvoice(shop, { type: 'reusable' });
  const payer = { token: invoice.link.split('/').at(-1), orderId: (await askForCode(world, invoice)).id };
  const ids = [
    shop.id,
    ...Object.values(await belongingsOf(world, shop.id)).flatMap((rows) => rows.map(({ id }) => id)),
  ].filter((id) => id !== invoice.id);
  const officeCalls = await crawlBackOffice(world, shop, operator);

  const now = world.clock.now().toISOString();
  const movement = { id: shop.id, direction: 'in', amount: 1_000, note: 'Receh', createdAt: now };
  const furtherFields = {
    'POST /auth/otp/request': { phone: '081355550000' },
    'POST /auth/otp/verify': { phone: '081355550000', code: '123456' },
    'POST /topups': { repeat: true, pinVerifier: PIN_VERIFIER },
    'POST /sales': { queue: { id: shop.id, position: 1 } },
    'POST /shifts': { movements: [movement], closing: { closedAt: now, counted: 1_000 } },
    [`POST ${NOTICE_PATH}`]: shop.notice({ rrn: NEW_ID, orderRef: 'QO-7F3A' }),
  };

  return ({ name, schema }): Parts[] => {
    const crawled = officeCalls.flatMap((call) => partsIfMatching(name, call));
    if (crawled.length > 0)
      return crawled.map((call) => ({ ...call, query: { ...blankFieldsOf(schema?.querystring), ...call.query } }));

    return ids.map((id) => {
      const body = { ...blankFieldsOf(schema?.body), ...exampleBodies(world, id)[name], ...furtherFields[name] };
      const params = Object.fromEntries([...name.matchAll(/:(\w+)/g)].map(([, param]) => [param, payer[param] ?? id]));
      const query = { ...blankFieldsOf(schema?.querystring), ...exampleQueries[name] };
      return name.startsWith('GET')
        ? { params, query }
        : { params, query, body: 'id' in body ? { ...body, id: NEW_ID } : body };
    });
  };
}

function blankFieldsOf(schema) {
  return Object.fromEntries(Object.keys(schema?.shape ?? {}).map((name) => [name, undefined]));
}

/** Every link and form that an operator can reach, with each field as the page fills it in. */
async function crawlBackOffice(world: World, shop: Shop, operator) {
  await addApplicant(world, 'Kopi Senja');
  await world.gateway.sendNotice(shop.notice({ nmid: 'ID1020000000999' }));
  await operator.submit('/back-office/programs', { code: 'BANDUNG', name: 'UMKM Bandung' });

  const calls = [];
  const pages = new Set(['/back-office/review']);
  for (const page of pages) {
    const { html } = await operator.get(page);
    calls.push({ route: `GET ${page}`, fields: { cursor: undefined } });
    for (const [, link] of html.matchAll(/href="(\/back-office[^"?#]*)/g)) pages.add(link);
    for (const [, form, content] of html.matchAll(/<form([^>]*)>(.*?)<\/form>/gs)) {
      const route = `${(attribute(form, 'method') ?? 'get').toUpperCase()} ${attribute(form, 'action') ?? page}`;
      const inputs = [...content.matchAll(/<\w+[^>]* name="(?!_csrf)[^>]*>/g)].map(([tag]) => [
        attribute(tag, 'name'),
        attribute(tag, 'value') || 'Contoh',
      ]);
      calls.unshift({ route, fields: Object.fromEntries(inputs) });
    }
  }
  return calls;
}

function attribute(tag: string, name: string) {
  return new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1];
}

function partsIfMatching(name: string, { route, fields }): Parts[] {
  const match = new RegExp(`^${name.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(route);
  if (match === null) return [];
  const params = { ...match.groups };
  return [name.startsWith('GET') ? { params, query: fields } : { params, query: {}, body: fields }];
}
