import type { ReactElement } from 'react';
import type { PlannedOutcome } from '../../fakes/OutcomePlan';
import { CALLS, MAX_REFUSAL_LENGTH, nextOutcome, type Call } from '../nextOutcomes';
import type { OutsideWorld } from '../OutsideWorld';
import { Choice, Field, Form, LiveList, Row, Section } from './parts';

const callLabels: Record<Call, string> = {
  qr: 'Make a code',
  query: 'Check a code',
  cancel: 'Cancel a code',
  history: 'List payments',
  refund: 'Refund a payment',
  refund_query: 'Check a refund',
  account: 'Check a bank account',
  payout: 'Send a payout',
  payout_query: 'Check a payout',
  products: 'List top-up products',
  lookup: 'Look up a meter or bill',
  topup: 'Buy a top-up',
  topup_query: 'Check a top-up',
  otp: 'Send a sign-in code',
  mail: 'Send a mail',
};

const outcomeLabels: Record<PlannedOutcome, string> = {
  refuse: 'Is refused',
  timeout: 'Times out',
  succeed_then_timeout: 'Works, but times out',
  succeed: 'Works',
};

export function NextCall({ world }: { world: OutsideWorld }): ReactElement {
  const failingCalls = CALLS.filter((call) => nextOutcome(world, call) !== 'succeed');
  return (
    <Section title="Make a call fail" hint="Choose how the server's next call to a provider ends. Later calls work.">
      <Form action="/next-outcome" done="The next call will end that way">
        <Choice label="Call" name="call" options={callLabels} />
        <Choice label="Outcome" name="outcome" options={outcomeLabels} />
        <Field label="A refusal's words (optional)" name="message" maxLength={MAX_REFUSAL_LENGTH} />
        <button>Set</button>
      </Form>
      <LiveList id="next-outcomes" whenEmpty="No failure is planned.">
        {failingCalls.map((call) => (
          <Row key={call} title={callLabels[call]} detail={outcomeLabels[nextOutcome(world, call)]}>
            <Form action="/next-outcome" fixed={{ call, outcome: 'succeed' }} done="The next call will work">
              <button>Undo</button>
            </Form>
          </Row>
        ))}
      </LiveList>
      <Outage isDown={world.gateway.isDown()} />
    </Section>
  );
}

function Outage({ isDown }: { isDown: boolean }): ReactElement {
  return (
    <ul id="outage" data-live>
      <Row
        title={isDown ? 'The acquirer is down' : 'The acquirer is up'}
        detail="While it is down, all its calls time out."
      >
        <Form
          action="/acquirer"
          fixed={{ down: !isDown }}
          done={isDown ? 'The acquirer is back' : 'The acquirer is down'}
        >
          <button>{isDown ? 'Bring it back' : 'Take it down'}</button>
        </Form>
      </Row>
    </ul>
  );
}
