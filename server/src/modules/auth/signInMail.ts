import type { Language } from '@porchplate/contract';
import type { Mail } from '../../infrastructure/mailer';

// PLACEHOLDER: needs the designed, translated layout.
export function createSignInMail(to: string, code: string, language: Language): Mail {
  return { to, subject: `${code} is your Porchplate code`, text: `Your code is ${code}. (${language})`, html: code };
}
