import { formatCount, type PasswordLink } from '@levelmark/core';
import { withTimeout } from 'es-toolkit';

import { loadCompany } from '../company/companyData';
import type { MemberRow } from '../company/schema';
import type { ServerDependencies } from '../dependencies';
import type { MailMessage } from '../mail/mailer';
import { createPasswordLink, LINK_LIFETIME_DAYS } from './passwordLinks';

const MAIL_TIMEOUT_MS = 15_000;

function buildMessage(member: MemberRow, companyName: string, link: PasswordLink): MailMessage {
  const lifetime = formatCount(LINK_LIFETIME_DAYS[link.purpose], 'day');
  const { subject, introduction } = {
    invitation: {
      subject: `Join ${companyName} on Levelmark`,
      introduction: `${companyName} has invited you to Levelmark. Choose your password here:`,
    },
    reset: {
      subject: 'Reset your Levelmark password',
      introduction: `Choose a new password for your ${companyName} account here:`,
    },
  }[link.purpose];
  const paragraphs = [
    `Hello ${member.name},`,
    introduction,
    link.url,
    `The link works once and expires in ${lifetime}. If you did not expect it, ignore this email.`,
  ];
  return { to: member.email, subject, text: paragraphs.join('\n\n') };
}

/** Creates a link for `member` with the message that delivers it. */
export async function preparePasswordMail(
  dependencies: ServerDependencies,
  member: MemberRow,
): Promise<{ link: PasswordLink; message: MailMessage }> {
  const company = await loadCompany(dependencies.database, member.companyId);
  const link = await createPasswordLink(dependencies, member);
  return { link, message: buildMessage(member, company.name, link) };
}

/** Returns false when there is no mailer or the mail server does not accept `message`. */
export async function trySendMail(
  { mailer, logger }: ServerDependencies,
  message: MailMessage,
): Promise<boolean> {
  if (!mailer) return false;
  try {
    await withTimeout(() => mailer.sendMail(message), MAIL_TIMEOUT_MS);
    return true;
  } catch (error) {
    logger.warn({ err: error }, 'Mail delivery failed');
    return false;
  }
}

/** Creates a link for `member` and mails it if possible. */
export async function issuePasswordLink(
  dependencies: ServerDependencies,
  member: MemberRow,
): Promise<PasswordLink> {
  const { link, message } = await preparePasswordMail(dependencies, member);
  return { ...link, isMailed: await trySendMail(dependencies, message) };
}
