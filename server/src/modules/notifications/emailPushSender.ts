import type { NotificationKind } from '@porchplate/contract';
import { getTranslator } from '../../i18n/translator';
import type { Database } from '../../infrastructure/database';
import type { Mailer } from '../../infrastructure/mailer';
import { renderMail } from '../../infrastructure/mailLayout';
import type { PushSender } from '../../infrastructure/pushSender';
import { findRecipient, hasRecentPredecessor } from './repository';

/** These kinds are stale by the time an e-mail is read. */
const IN_APP_ONLY_KINDS: NotificationKind[] = ['nearby', 'handed_over'];

/** A chat message is mailed only if the previous one is at least this old. */
const CHAT_MAIL_DEBOUNCE_MINUTES = 15;

/** Sends the notifications that matter with the app closed by e-mail. */
export function createEmailPushSender(database: Database, mailer: Mailer): PushSender {
  return {
    async send(userId, kind, { notificationId, title, body }) {
      if (IN_APP_ONLY_KINDS.includes(kind)) {
        return;
      }
      if (kind === 'message' && (await hasRecentPredecessor(database, notificationId, CHAT_MAIL_DEBOUNCE_MINUTES))) {
        return;
      }
      const recipient = await findRecipient(database, userId);
      if (!recipient) {
        return;
      }
      const translate = getTranslator(recipient.language);
      await mailer.send(
        renderMail({
          to: recipient.email,
          language: recipient.language,
          subject: title,
          heading: title,
          body,
          note: translate('notificationMail.note'),
          footer: translate('notificationMail.footer'),
        }),
      );
    },
  };
}
