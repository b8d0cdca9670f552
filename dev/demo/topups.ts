import { issuePinVerifier } from '../../server/src/features/pin/pinVerifier';
import { buyTopup } from '../../server/src/features/topups/buyTopup';
import { endSession, resumeSession, startSession } from '../../server/src/sessions/sessions';
import { chooseFrom, chooseId } from './chance';
import { visitsOf } from './customers';
import { DEMO_PIN, servicesAt, type Demo } from './Demo';
import { demoOwner } from './owner';

const REGULARS = [
  { productCode: 'TSEL10', customerNumber: '081200000011', cost: 10_250, sellPrice: 12_000 },
  { productCode: 'DATA10', customerNumber: '081200000012', cost: 10_200, sellPrice: 12_000 },
  { productCode: 'ISAT25', customerNumber: '085700000013', cost: 25_650, sellPrice: 27_000 },
  { productCode: 'XLD8', customerNumber: '087800000014', cost: 41_750, sellPrice: 45_000 },
  { productCode: 'PLN50', customerNumber: '53000000015', cost: 50_400, sellPrice: 53_000 },
];

/** Top-ups for a few regular customers. The owner signs in for them, since a PIN verifier belongs to a session. */
export async function seedTopups(demo: Demo): Promise<void> {
  const { services } = demo;
  const { db, clock } = services;
  const { uid } = await demoOwner(db);
  const session = await resumeSession(services, await startSession(db, uid, clock.now()));
  if (!session?.member) throw new Error("The demo owner couldn't sign in");
  const { token: pinVerifier } = await issuePinVerifier(services, session.member, DEMO_PIN);

  for (const { name, time } of visitsOf(demo, { kind: 'top-up', fewestADay: 0, mostADay: 2 })) {
    const request = { id: chooseId(name), ...chooseFrom(`customer of ${name}`, REGULARS), repeat: true, pinVerifier };
    await buyTopup(servicesAt(services, time), session.member, request);
  }
  await endSession(db, session);
}
