import type { Language } from '@porchplate/contract';
import { getTranslator } from '../../i18n/translator';
import type { Mail } from '../../infrastructure/mailer';
import { renderMail } from '../../infrastructure/mailLayout';

export const CODE_LIFETIME_MINUTES = 10;

export function createSignInMail(to: string, code: string, language: Language): Mail {
  const translate = getTranslator(language);
  return renderMail({
    to,
    language,
    code,
    subject: translate('signInMail.subject', { code }),
    heading: translate('signInMail.heading'),
    body: translate('signInMail.body'),
    note: translate('signInMail.note', { lifetimeMinutes: CODE_LIFETIME_MINUTES }),
    footer: translate('signInMail.footer'),
  });
}
