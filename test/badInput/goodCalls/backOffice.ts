import { standardRates } from '@qris/core/rules/standardRates';
import { randomUUID } from 'node:crypto';
import { randomDigits } from '../../../dev/fakes/randomIds';
import { pendingApplicant } from '../../support/applicant';
import { addOperator, createVisitor, signInToBackOffice } from '../../support/backOffice';
import { linkNewSoundbox } from '../../support/soundboxes';
import { formSenderFor, PROGRAM_CODE, type GoodCalls, type Scene } from '../scene';
import { browser } from '../send';

const REASON = { reason: 'The owner asked for it' };
const LATER = Date.parse('2025-04-01');
const CURSOR = `${LATER}_${randomUUID()}`;

export const backOfficeCalls: GoodCalls = {
  'GET /back-office': ({ operator }) => ({ by: operator }),
  'GET /back-office/': ({ operator }) => ({ by: operator }),
  'GET /back-office/*'({ operator }) {
    return { by: operator, params: { '*': 'nowhere' }, hasWorked: ({ statusCode }) => statusCode === 404 };
  },

  'GET /back-office/sign-in': () => ({ by: browser(), headers: { cookie: 'operator=1; csrf=1; confirmation=1.1' } }),
  async 'POST /back-office/sign-in'({ world }) {
    return { by: await formSenderFor(createVisitor(world.url)), body: (await addOperator(world)).credentials() };
  },
  async 'POST /back-office/sign-out'({ world }) {
    const visitor = await signInToBackOffice(world);
    const hasWorked = async () => (await visitor.get('/back-office')).path === '/back-office/sign-in';
    return { by: await formSenderFor(visitor), body: {}, hasWorked };
  },

  'GET /back-office/review': ({ operator }) => ({ by: operator, query: { cursor: CURSOR } }),
  async 'POST /back-office/merchants/:id/approve'({ world, operator }) {
    const { merchantId, enrolment } = await pendingApplicant(world);
    const { acquirerMerchantId, staticQrPayload } = enrolment;
    const body = { acquirerMerchantId, staticQrPayload, hasOtherName: 'on', rate: standardRates[0].id };
    return { by: operator, params: { id: merchantId }, body };
  },
  async 'POST /back-office/merchants/:id/send-back'({ world, operator }) {
    return { by: operator, params: { id: (await pendingApplicant(world)).merchantId }, body: REASON };
  },

  'GET /back-office/merchants': ({ operator }) => ({ by: operator, query: { search: 'Warung', cursor: CURSOR } }),
  'GET /back-office/merchants/:id': ({ shop, operator }) => ({ by: operator, params: { id: shop.id } }),
  'GET /back-office/merchants/:id/ledger'({ shop, operator }) {
    return { by: operator, params: { id: shop.id }, query: { cursor: `${LATER}_1` } };
  },
  'POST /back-office/merchants/:id/identity': (scene) => formAboutNewShop(scene, {}),
  'POST /back-office/merchants/:id/pricing'(scene) {
    return formAboutNewShop(scene, { rate: '0.7', freeUpTo: '500.000', withdrawalFee: 2_500 });
  },
  'POST /back-office/merchants/:id/suspend': (scene) => formAboutNewShop(scene, REASON),
  'POST /back-office/merchants/:id/restore'(scene) {
    return formAboutNewShop(scene, {}, { status: 'suspended', statusReason: REASON.reason });
  },

  'GET /back-office/reconciliation': ({ operator }) => ({ by: operator, query: { cursor: 1_000_000 } }),
  async 'POST /back-office/reconciliation'({ world, operator }) {
    await world.db.deleteFrom('reconciliations').execute(); // Only one may be under way.
    return { by: operator, body: {} };
  },

  'GET /back-office/programs': ({ operator }) => ({ by: operator, query: { cursor: '0' } }),
  'POST /back-office/programs': ({ operator }) => ({
    by: operator,
    body: { code: `P${randomDigits(9)}`, name: 'UMKM' },
  }),
  'GET /back-office/programs/:code': programReport,
  'GET /back-office/programs/:code/report.csv': programReport,

  'GET /back-office/soundboxes': ({ operator }) => ({ by: operator, query: { serial: '7K2M', cursor: CURSOR } }),
  'POST /back-office/soundboxes'({ operator }) {
    // Its one field is the CSRF token that every form has.
    return { by: operator, body: Object.fromEntries(new URLSearchParams(operator({}).body)) };
  },
  'GET /back-office/soundboxes/:serial/reset': aboutNewSoundbox,
  'POST /back-office/soundboxes/:serial/reset': async (scene) => ({ ...(await aboutNewSoundbox(scene)), body: REASON }),

  'GET /back-office/audit': ({ shop, operator }) => ({
    by: operator,
    query: { cursor: 1_000_000, merchantId: shop.id },
  }),
};

async function formAboutNewShop({ world, operator }: Scene, body: object, columns = {}) {
  return { by: operator, params: { id: (await world.openShop(columns)).id }, body };
}

function programReport({ operator }: Scene) {
  return { by: operator, params: { code: PROGRAM_CODE }, query: { year: 2025 } };
}

async function aboutNewSoundbox({ world, operator }: Scene) {
  const { serial } = await linkNewSoundbox(world, await world.openShop());
  return { by: operator, params: { serial } };
}
