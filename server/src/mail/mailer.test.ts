import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from './mailer';

test('delivers a message over SMTP from the configured sender', async () => {
  let receivedText;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      receivedText = await text(stream);
      done();
    },
  });
  const socket = smtpServer.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${socket.address().port}`,
    'no-reply@example.com',
  );

  await mailer.sendMail({ to: 'field@example.com', subject: 'Invitation', text: 'Hello' });

  expect(receivedText.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: no-reply@example.com',
      'To: field@example.com',
      'Subject: Invitation',
      'Hello',
    ]),
  );
});
