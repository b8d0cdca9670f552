import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './createSmtpMailer';

const mail = { to: 'kasir@example.com', subject: 'Undangan dari Kafé Ibu', text: 'Selamat datang di Kafé Ibu.\n' };

async function startSmtpServer(options = {}, credentials = '') {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  onTestFinished(stop);

  const url = `smtp://${credentials}127.0.0.1:${smtp.server.address().port}`;
  const mailer = createSmtpMailer({ url, fromAddress: 'halo@pay.example.com' }, pino({ level: 'silent' }));
  return { mailer, received, stop };
}

function refuseWith(responseCode) {
  return (_address, _session, done) => done(Object.assign(new Error('No'), { responseCode }));
}

test('a mail arrives with its subject and text whole', async () => {
  const { mailer, received } = await startSmtpServer();

  const outcome = await mailer.send('mail-1', mail);

  expect(outcome.kind).toBe('succeeded');
  expect(received).toMatchObject([{ recipients: [mail.to], subject: mail.subject, text: mail.text }]);
});

test("the Message-ID comes from the mail's id, so a repeat has the same one", async () => {
  const { mailer, received } = await startSmtpServer();

  await mailer.send('mail-1', mail);

  expect(received[0].messageId).toBe('<mail-1@pay.example.com>');
});

test('a line break in the subject adds no header', async () => {
  const { mailer, received } = await startSmtpServer();

  await mailer.send('mail-1', { ...mail, subject: 'Warung\r\nReply-To: other@example.com' });

  expect(received[0].replyTo).toBeUndefined();
});

test.for([
  [550, 'refused'],
  [452, 'unknown'],
  [530, 'unknown'],
])('%i for the recipient is %s', async ([responseCode, kind]) => {
  const { mailer } = await startSmtpServer({ onRcptTo: refuseWith(responseCode) });

  expect(await mailer.send('mail-1', mail)).toMatchObject({ kind });
});

test('a refused sender is unknown, since mending the setting lets the mail go', async () => {
  const { mailer } = await startSmtpServer({ onMailFrom: refuseWith(550) });

  expect(await mailer.send('mail-1', mail)).toEqual({ kind: 'unknown' });
});

test('a mail server that is down is unknown', async () => {
  const { mailer, stop } = await startSmtpServer();
  await stop();

  expect(await mailer.send('mail-1', mail)).toEqual({ kind: 'unknown' });
});

test('the password is not given to a server without TLS', async () => {
  const passwords = [];
  function onAuth({ password }, _session, done) {
    passwords.push(password);
    done(null, { user: 'shop' });
  }
  const { mailer } = await startSmtpServer({ allowInsecureAuth: true, onAuth }, 'shop:secret@');

  await mailer.send('mail-1', mail);

  expect(passwords).toEqual([]);
});
