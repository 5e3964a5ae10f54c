import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../config';

const SMTP_TIMEOUT_MS = 8_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Mail holds sign-in codes, so STARTTLS is mandatory on a network.
    requireTLS: !isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from }).catch(({ code, responseCode }) => {
        // The original message can quote the recipient, and would be stored in the log and the job queue.
        throw new Error(`SMTP delivery failed with code ${code} and reply ${responseCode ?? 'none'}`);
      });
    },
  };
}
