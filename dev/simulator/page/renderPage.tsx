import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { OutsideWorld } from '../OutsideWorld';
import { ClockControls } from './ClockControls';
import { DynamicCodes } from './DynamicCodes';
import { Enrolments } from './Enrolments';
import { Inbox } from './Inbox';
import { NextCall } from './NextCall';
import { Operator } from './Operator';
import { Payments } from './Payments';
import { ScanOrPaste } from './ScanOrPaste';
import { SignInCodes } from './SignInCodes';
import { Soundbox } from './Soundbox';
import { Stickers } from './Stickers';
import { Undecided } from './Undecided';

/** `public/forms.js` posts this page's forms as JSON, and `public/live.js` keeps each `data-live` part up to date. */
export function renderPage(world: OutsideWorld): string {
  return `<!doctype html>${renderToStaticMarkup(<Page world={world} />)}`;
}

function Page({ world }: { world: OutsideWorld }): ReactElement {
  const { books } = world.gateway;
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Simulator · QRIS Merchant</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/style.css" />
        <script defer src="/decoder.js" />
        <script type="module" src="/forms.js" />
        <script type="module" src="/scan.js" />
      </head>
      <body>
        <header>
          <div>
            <h1>Simulator</h1>
            <p>Plays the payer, the acquirer, the banks, the biller and WhatsApp. No real money moves.</p>
          </div>
          <p id="now" className="now" data-live>
            {formatDayAndTime(world.clock.now(), 'en')}
          </p>
        </header>
        <p id="stopped" role="alert" hidden>
          The simulator has stopped. Start it again with <code>npm run dev</code>.
        </p>
        <main>
          <div>
            <SignInCodes otpSender={world.otpSender} />
            <DynamicCodes books={books} />
            <Stickers books={books} />
            <ScanOrPaste />
            <Payments books={books} />
            <Inbox mailer={world.mailer} />
          </div>
          <div>
            <Soundbox soundbox={world.soundbox} />
            <ClockControls />
            <NextCall world={world} />
            <Undecided world={world} />
            <Operator backOffice={world.backOffice} />
            <Enrolments books={books} />
          </div>
        </main>
        <output id="result" />
      </body>
    </html>
  );
}
