import type { ReactElement } from 'react';
import type { FakeMailer } from '../../fakes/FakeMailer';
import { LiveList, Section } from './parts';

const MAX_SHOWN = 3;

export function Inbox({ mailer }: { mailer: FakeMailer }): ReactElement {
  const latest = mailer.inbox().slice(0, MAX_SHOWN);
  return (
    <Section title="Mail" hint="The latest mail that the server has sent, to any address.">
      <LiveList id="mail" whenEmpty="Invite a cashier with an email address, and the mail appears here.">
        {latest.map(({ id, to, subject, text }) => (
          <li key={id}>
            <div>
              <p className="title">{subject}</p>
              <p className="muted">To {to}</p>
              <p className="mail-text">{text}</p>
            </div>
          </li>
        ))}
      </LiveList>
    </Section>
  );
}
