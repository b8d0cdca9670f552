import type { OperatorCredentials } from '../demo/operator';
import type { FakeBiller } from '../fakes/FakeBiller';
import type { FakeClock } from '../fakes/FakeClock';
import type { FakeGateway } from '../fakes/FakeGateway';
import type { FakeMailer } from '../fakes/FakeMailer';
import type { FakeOtpSender } from '../fakes/FakeOtpSender';
import type { SimulatedSoundbox } from './SimulatedSoundbox';

/** What the simulator drives: the stand-ins that the server was given. */
export type OutsideWorld = {
  clock: FakeClock;
  gateway: FakeGateway;
  biller: FakeBiller;
  otpSender: FakeOtpSender;
  mailer: FakeMailer;
  soundbox: SimulatedSoundbox;
  /** Where the operator signs in, and with what at this moment. */
  backOffice: { url: string; credentials: () => OperatorCredentials };
  /** Runs the server's timed work now, without waiting for its timer. */
  runDueWork: () => Promise<void>;
};
