import type { Mail, Mailer } from '../../server/src/infrastructure/mailer';

export class FakeMailer implements Mailer {
  mails: Mail[] = [];
  onSend?: (mail: Mail) => void;

  async send(mail: Mail): Promise<void> {
    this.mails.push(mail);
    this.onSend?.(mail);
  }

  listMails(to: string): Mail[] {
    return this.mails.filter(mail => mail.to === to);
  }

  findLatestCode(to: string): string | undefined {
    return this.listMails(to)
      .at(-1)
      ?.text.match(/\b\d{6}\b/)?.[0];
  }
}
