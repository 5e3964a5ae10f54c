import type { Language } from '@porchplate/contract';
import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

/** Every field is plain text. */
interface MailContent {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  body: string;
  code?: string;
  note: string;
  footer: string;
}

const FONT_FAMILY = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// Mail clients that support neither this block nor gradients show the inline light colours.
const DARK_STYLE = `@media (prefers-color-scheme: dark) {
  .page { background: #141517 !important; }
  .card { background: #1F2023 !important; color: #F3F4F5 !important; }
  .code { background: #3A2416 !important; color: #FF8F4D !important; }
  .muted { color: #A9B0B8 !important; }
}`;

function renderCode(code: string): string {
  return `<p class="code" style="margin: 24px 0 0; padding: 20px 0 20px 8px; border-radius: 12px; background: #FFF3EA;
    color: #C2460A; font-size: 36px; line-height: 44px; font-weight: 700; letter-spacing: 8px; text-align: center">${escapeHtml(code)}</p>`;
}

// Tables and inline styles, with no remote image or font, display alike in every mail client.
function renderHtml({ language, subject, heading, body, code, note, footer }: MailContent): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(subject)}</title>
<style>${DARK_STYLE}</style>
</head>
<body class="page" style="margin: 0; padding: 24px 16px; background: #F8F7F5">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
  style="max-width: 480px; font-family: ${FONT_FAMILY}; word-break: break-word">
<tr><td style="padding: 24px; border-radius: 16px 16px 0 0; background-color: #CC4A08;
  background-image: linear-gradient(120deg, #CC4A08, #D3216F); color: #FFFFFF; font-size: 22px; line-height: 28px;
  font-weight: 700">Porchplate</td></tr>
<tr><td class="card" style="padding: 28px 24px; border-radius: 0 0 16px 16px; background: #FFFFFF; color: #1E2329">
<h1 style="margin: 0; font-size: 22px; line-height: 28px">${escapeHtml(heading)}</h1>
<p style="margin: 8px 0 0; font-size: 16px; line-height: 24px">${escapeHtml(body)}</p>
${code ? renderCode(code) : ''}
<p class="muted" style="margin: 24px 0 0; color: #5E6770; font-size: 14px; line-height: 20px">${escapeHtml(note)}</p>
</td></tr>
<tr><td class="muted" style="padding: 20px 24px; color: #5E6770; font-size: 12px; line-height: 16px;
  text-align: center">${escapeHtml(footer)}</td></tr>
</table>
</body>
</html>`;
}

export function renderMail(content: MailContent): Mail {
  const { to, subject, heading, body, code, note, footer } = content;
  const paragraphs = [heading, body, code, note, footer].filter(paragraph => paragraph !== undefined);
  return { to, subject, text: paragraphs.join('\n\n'), html: renderHtml(content) };
}
