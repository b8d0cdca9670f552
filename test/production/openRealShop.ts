import { randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';
import { createVisitor } from '../support/backOffice';
import { createClient, succeeding } from '../support/client';
import { PIN } from '../support/pin';

const phone = '+6281234567890';
const profile = { businessName: 'Warung Sederhana', category: '5812', city: 'Bandung', postalCode: '40115' };

/** Takes a new number through sign-in, its application and an operator's approval, with no help from the database. */
export async function openRealShop({ deployment, env, url, snap, whatsapp }) {
  const stranger = createClient(url);
  await succeeding(stranger.post('/auth/otp/request', { phone }));
  const { token } = await succeeding(stranger.post('/auth/otp/verify', { phone, code: whatsapp.lastCode(phone) }));
  const owner = { token, ...createClient(url, token) };

  const id = randomUUID();
  const identity = { ownerName: 'Pemilik Demo', idNumber: '3273014501900001', consent: true };
  await succeeding(owner.post('/merchant/application', { id, ...profile, ...identity }));
  await succeeding(owner.post('/pin', { id: randomUUID(), pin: PIN }));

  const issued = snap.fake.enrol({ ...profile, name: profile.businessName, mcc: profile.category });
  const operator = await signInNewOperator(deployment, env, url);
  await operator.submit(`/back-office/merchants/${id}/approve`, { ...issued, rate: 'micro' });

  return { owner, ...issued, balance: async () => (await succeeding(owner.get('/merchant'))).balance };
}

async function signInNewOperator(deployment, env, url: string) {
  const email = 'operator@example.com';
  const { stdout } = await deployment.run('operator', env, 'create', email);
  const password = /^Password +(\S+)/m.exec(stdout)[1];
  const code = new TOTP({ secret: /^Key +(\S+)/m.exec(stdout)[1] }).generate();

  const operator = createVisitor(url);
  await operator.get('/back-office/sign-in');
  await operator.submit('/back-office/sign-in', { email, password, code });
  return operator;
}
