import { randomUUID } from 'node:crypto';
import { randomDigits } from '../../../dev/fakes/randomIds';
import { sendCode } from '../../../server/src/features/sign-in/sendCode';
import { APPLICATION, pendingApplicant, PROFILE } from '../../support/applicant';
import { succeeding } from '../../support/client';
import { PIN } from '../../support/pin';
import type { World } from '../../support/world';
import { PROGRAM_CODE, type GoodCalls } from '../scene';
import { app } from '../send';

const TAX_ID = APPLICATION.idNumber;
const NEW_PIN = '246802';
const FULL_APPLICATION = { ...APPLICATION, taxId: TAX_ID, partnerProgram: PROGRAM_CODE };

export const peopleCalls: GoodCalls = {
  'POST /auth/otp/request': () => ({ by: app(), body: { phone: newPhone() } }),
  async 'POST /auth/otp/verify'({ world }) {
    const phone = newPhone();
    await sendCode(world.services, phone, '127.0.0.1');
    return { by: app(), body: { phone, code: world.otpSender.lastCode(phone) } };
  },
  'GET /auth/account': ({ shop }) => ({
    by: app(),
    headers: { authorization: `Bearer ${shop.owner.token}`, 'accept-encoding': 'gzip', 'x-forwarded-for': '127.0.0.1' },
  }),
  'POST /auth/sign-out': async ({ world }) => ({ by: app(await world.signInNewUser()) }),
  'POST /auth/sign-out-others': async ({ world }) => ({ by: app(await world.signInNewUser()) }),

  async 'POST /merchant/application'({ world }) {
    return { by: app(await world.signInNewUser()), body: { id: randomUUID(), ...FULL_APPLICATION } };
  },
  async 'PUT /merchant/application'({ world }) {
    const applicant = await pendingApplicant(world);
    await applicant.sendBack('Nama tidak sesuai KTP');
    return { by: app(applicant), body: FULL_APPLICATION };
  },
  'GET /merchant': ({ shop }) => ({ by: app(shop.owner) }),
  'PUT /merchant/profile': ({ shop }) => ({
    by: app(shop.owner),
    headers: { 'content-type': 'application/json' },
    body: { ...PROFILE, taxId: TAX_ID },
  }),

  'GET /staff': ({ shop }) => ({ by: app(shop.owner) }),
  async 'POST /staff/invitations'({ world }) {
    const invitation = { name: 'Kasir Pagi', phone: newPhone(), email: 'kasir@example.com', language: 'en' };
    return { by: app((await world.openShop()).owner), body: { id: randomUUID(), ...invitation } };
  },
  async 'DELETE /staff/invitations/:id'({ world }) {
    const { id, owner } = await invite(world);
    return { by: app(owner), params: { id } };
  },
  'DELETE /staff/:id': async ({ shop }) => ({ by: app(shop.owner), params: { id: (await shop.addCashier()).uid } }),
  'GET /invitations': async ({ world }) => ({ by: app((await invite(world)).invited) }),
  'POST /invitations/:id/accept': answerInvitation,
  'POST /invitations/:id/decline': answerInvitation,

  'GET /pin': ({ shop }) => ({ by: app(shop.owner) }),
  async 'POST /pin'({ world }) {
    return { by: app((await world.openShop()).owner), body: { id: randomUUID(), pin: PIN } };
  },
  async 'PUT /pin'({ openShopWithPin }) {
    return { by: app((await openShopWithPin()).owner), body: { id: randomUUID(), currentPin: PIN, pin: NEW_PIN } };
  },
  async 'POST /pin/reset'({ world, openShopWithPin }) {
    const { owner, idNumber } = await openShopWithPin();
    await sendCode(world.services, owner.phone, '127.0.0.1');
    const code = world.otpSender.lastCode(owner.phone);
    return { by: app(owner), body: { id: randomUUID(), code, idNumber, pin: NEW_PIN } };
  },
  async 'POST /pin/verifier'({ openShopWithPin }) {
    return { by: app((await openShopWithPin()).owner), body: { pin: PIN } };
  },
};

function newPhone() {
  return `+62813${randomDigits(8)}`;
}

async function answerInvitation({ world }) {
  const { id, invited } = await invite(world);
  return { by: app(invited), params: { id } };
}

async function invite(world: World) {
  const { owner } = await world.openShop();
  const invited = await world.signInNewUser();
  const id = randomUUID();
  await succeeding(owner.post('/staff/invitations', { id, name: 'Kasir Pagi', phone: invited.phone }));
  return { id, owner, invited };
}
