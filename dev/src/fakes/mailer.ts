import type { Mailer, MailMessage } from '@levelmark/server/mail/mailer';

export interface FakeMailer extends Mailer {
  messages: MailMessage[];
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const messages: MailMessage[] = [];
  return {
    messages,
    sendMail(message) {
      messages.push(message);
      onMessage?.(message);
      return Promise.resolve();
    },
  };
}
