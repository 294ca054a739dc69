import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/gateways/mailer.js';

it('delivers a message to an SMTP server', async () => {
  const messages: { recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  await once(listener, 'listening');
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, 'baret@example.com');

  await mailer.sendMail({ to: 'user@example.com', subject: 'Code', text: 'Your one-time code is 123456' });

  expect(messages).toEqual([{ recipients: ['user@example.com'], source: expect.stringContaining('code is 123456') }]);
});
