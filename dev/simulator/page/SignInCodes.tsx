import { formatPhone } from '@qris/core/rules/phone';
import type { ReactElement } from 'react';
import { DEMO_CASHIER_PHONE, DEMO_OWNER_PHONE } from '../../demo/Demo';
import type { FakeOtpSender } from '../../fakes/FakeOtpSender';
import { LiveList, Row, Section } from './parts';

const MAX_SHOWN = 3;
const HINT = `The demo shop's owner is ${DEMO_OWNER_PHONE}, and its cashier ${DEMO_CASHIER_PHONE}.`;

export function SignInCodes({ otpSender }: { otpSender: FakeOtpSender }): ReactElement {
  const sentCodes = otpSender.lastCodes().slice(0, MAX_SHOWN);
  return (
    <Section title="Sign-in codes" hint={HINT}>
      <LiveList id="sign-in-codes" whenEmpty="Ask for a code in the app, and it appears here.">
        {sentCodes.map(({ phone, code }) => (
          <Row key={phone} title={<span className="figure code">{code}</span>} detail={`To ${formatPhone(phone)}`} />
        ))}
      </LiveList>
    </Section>
  );
}
