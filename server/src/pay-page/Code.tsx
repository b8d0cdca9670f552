import { formatTime } from '@qris/core/rules/jakartaTime';
import { parseQris } from '@qris/core/rules/qris';
import type { ReactElement } from 'react';
import { Chip } from '../web/parts';
import type { Attempt } from './findAttempt';
import { Amount } from './parts';
import { imagePath } from './paths';
import { useReader } from './reader';
import type { Link } from './readLink';

export function Code({ link, attempt, payload }: { link: Link; attempt: Attempt; payload: string }): ReactElement {
  const { language, text } = useReader();
  const image = imagePath(link.token, attempt.id);
  // The payer's app shows the name in the code, which is the acquirer's and may differ from the profile's.
  const reading = parseQris(payload);
  const payee = reading.ok ? reading.code.name : link.shop.name;
  return (
    <>
      <section className="code">
        <div className="split">
          <Chip tone="waiting">{text.waiting}</Chip>
          <span id="countdown" role="timer" data-seconds-left={attempt.secondsLeft} data-wording={text.timeLeft} />
        </div>
        <Amount value={link.invoice.total} />
        <img src={image} alt={text.qrisCode} width={288} height={288} />
        <p className="muted">{text.payBefore(formatTime(attempt.expiresAt, language))}</p>
      </section>
      <a className="button main" href={image} download={`QRIS-${link.invoice.number}.png`}>
        {text.saveImage}
      </a>
      <ol>
        <li>{text.howToSave}</li>
        <li>{text.howToPay(payee)}</li>
      </ol>
    </>
  );
}
