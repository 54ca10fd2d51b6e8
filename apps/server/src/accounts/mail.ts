import { randomUUID } from 'node:crypto';
import type { Settings } from '../settings';
import type { FileStore } from '../storage/files';

export interface Message {
  to: string;
  subject: string;
  paragraphs: string[];
}

export interface Mailer {
  /** True if a mail server took it. Otherwise it is left in the outbox folder. */
  send(message: Message): Promise<boolean>;
}

const SMTP_WAIT_MS = 8000;

export function createMailer(
  { SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings,
  files: FileStore,
  logError: (during: string, error: unknown) => void,
): Mailer {
  async function sendBySmtp(
    url: string,
    mail: { to: string; subject: string; text: string },
  ): Promise<boolean> {
    const { createTransport } = await import('nodemailer');
    const login = decodeURIComponent(new URL(url).username);
    const address = login.includes('@')
      ? login
      : `no-reply@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}`;
    const waits = {
      connectionTimeout: SMTP_WAIT_MS,
      greetingTimeout: SMTP_WAIT_MS,
      socketTimeout: SMTP_WAIT_MS,
    };
    try {
      await createTransport({ url, ...waits }).sendMail({
        ...mail,
        from: MAIL_FROM ?? { name: 'Fleet Manager', address },
      });
      return true;
    } catch (error) {
      logError('sending mail', error);
      return false;
    }
  }

  return {
    async send({ to, subject, paragraphs }) {
      const mail = { to, subject: subject.replace(/\s+/g, ' '), text: `${paragraphs.join('\n\n')}\n` };
      if (SMTP_URL && (await sendBySmtp(SMTP_URL, mail))) return true;
      const letter = `To: ${to}\nSubject: ${mail.subject}\n\n${mail.text}`;
      await files.write(`outbox/${Date.now()}-${randomUUID()}.txt`, Buffer.from(letter));
      return false;
    },
  };
}
