import { LIMITS, type Language, type SharedPosition } from '@porchplate/contract';
import escapeHtml from 'escape-html';
import { STYLES } from './styles';
import { TEXTS_BY_LANGUAGE } from './texts';
import type { SharePageLocation, SharePageView } from './view';

// Material Design Icons (Apache 2.0): map-marker, lock and clock-outline.
const ICON_PATHS = {
  marker:
    'M12,11.5A2.5,2.5 0 0,1 9.5,9A2.5,2.5 0 0,1 12,6.5A2.5,2.5 0 0,1 14.5,9A2.5,2.5 0 0,1 12,11.5M12,2A7,7 0 0,0 5,9C5,14.25 12,22 12,22C12,22 19,14.25 19,9A7,7 0 0,0 12,2Z',
  lock: 'M12,17A2,2 0 0,0 14,15C14,13.89 13.1,13 12,13A2,2 0 0,0 10,15A2,2 0 0,0 12,17M18,8A2,2 0 0,1 20,10V20A2,2 0 0,1 18,22H6A2,2 0 0,1 4,20V10C4,8.89 4.9,8 6,8H7V6A5,5 0 0,1 12,1A5,5 0 0,1 17,6V8H18M12,3A3,3 0 0,0 9,6V8H15V6A3,3 0 0,0 12,3Z',
  clock:
    'M12,20A8,8 0 0,0 20,12A8,8 0 0,0 12,4A8,8 0 0,0 4,12A8,8 0 0,0 12,20M12,2A10,10 0 0,1 22,12A10,10 0 0,1 12,22C6.47,22 2,17.5 2,12A10,10 0 0,1 12,2M12.5,7V12.25L17,14.92L16.25,16.15L11,13V7H12.5Z',
};

// Every render function returns HTML. Text that a user or a gazetteer supplied passes through escapeHtml.

function formatQuantity(value: number, unit: 'minute' | 'meter', language: Language): string {
  return new Intl.NumberFormat(language, { style: 'unit', unit, maximumFractionDigits: 0 }).format(Math.ceil(value));
}

function formatAge(ageSec: number, language: Language): string {
  const format = new Intl.RelativeTimeFormat(language, { numeric: 'auto' });
  return ageSec < 60 ? format.format(-Math.floor(ageSec), 'second') : format.format(-Math.floor(ageSec / 60), 'minute');
}

function isPaused(location: SharePageLocation): boolean {
  return location.state !== 'waiting' && location.ageSec > LIMITS.sharePausedAfterSec;
}

function renderEmblem(iconName: keyof typeof ICON_PATHS): string {
  return `<div class="emblem" aria-hidden="true"><svg viewBox="0 0 24 24"><path d="${ICON_PATHS[iconName]}"/></svg></div>`;
}

function renderSummary(iconName: keyof typeof ICON_PATHS, title: string, body: string): string {
  return `${renderEmblem(iconName)}
    <div class="summary"><h2>${escapeHtml(title)}</h2><p class="muted">${escapeHtml(body)}</p></div>`;
}

function renderStatus(location: SharePageLocation, language: Language): string {
  const texts = TEXTS_BY_LANGUAGE[language];
  if (location.state === 'waiting') {
    return `<div class="status"><span class="chip">${texts.starting}</span></div>`;
  }
  const status = isPaused(location) ? 'paused' : 'live';
  return `<div class="status">
    <span class="chip ${status}">${texts[status]}</span>
    <span class="muted">${texts.updated(formatAge(location.ageSec, language))}</span>
  </div>`;
}

/** The page loads nothing from these hosts. One learns the position only when the reader follows its link. */
function renderMapLinks({ lat, lng }: SharedPosition, language: Language): string {
  const renderLink = (url: string, label: string): string =>
    `<a class="button" href="${escapeHtml(url)}" target="_blank" rel="noreferrer">${label}</a>`;
  return `${renderLink(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=17`, TEXTS_BY_LANGUAGE[language].openMap)}
    <div class="map-links">
      ${renderLink(`https://maps.apple.com/?q=${lat},${lng}`, 'Apple Maps')}
      ${renderLink(`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`, 'Google Maps')}
    </div>`;
}

function renderLocation(location: SharePageLocation, language: Language): string {
  const texts = TEXTS_BY_LANGUAGE[language];
  switch (location.state) {
    case 'waiting':
      return renderSummary('clock', texts.waitingTitle, texts.waitingBody);
    case 'concealed':
      return renderSummary('lock', texts.concealedTitle, texts.concealedBody);
    case 'visible': {
      const accuracy = texts.accuracy(formatQuantity(location.position.accuracyMeters, 'meter', language));
      const title = location.areaName ? texts.areaTitle(location.areaName) : texts.positionTitle;
      return renderSummary('marker', title, accuracy) + renderMapLinks(location.position, language);
    }
  }
}

function renderActiveBody(
  { sharerName, location, remainingSec, durationSec }: SharePageView,
  language: Language,
): string {
  const texts = TEXTS_BY_LANGUAGE[language];
  return `<header><div><p class="wordmark">Porchplate</p><h1>${escapeHtml(texts.heading(sharerName))}</h1></div></header>
  <main>
    <section class="card">
      ${renderStatus(location, language)}
      ${isPaused(location) ? `<p class="notice">${escapeHtml(texts.pausedHint(sharerName))}</p>` : ''}
      ${renderLocation(location, language)}
    </section>
    <section class="card">
      <h2>${texts.remaining(formatQuantity(remainingSec / 60, 'minute', language))}</h2>
      <div class="meter" aria-hidden="true"><div style="width: ${Math.ceil((100 * remainingSec) / durationSec)}%"></div></div>
    </section>
    <p class="muted footnote">${texts.footer}</p>
    ${location.state === 'visible' && location.areaName ? `<p class="muted footnote credit">${texts.areaCredit}</p>` : ''}
  </main>`;
}

function renderEndedBody(language: Language): string {
  const texts = TEXTS_BY_LANGUAGE[language];
  return `<header><div><p class="wordmark">Porchplate</p></div></header>
  <main>
    <section class="card">
      ${renderEmblem('clock')}
      <div class="summary"><h1>${texts.endedTitle}</h1><p class="muted">${texts.endedBody}</p></div>
    </section>
    <p class="muted footnote">${texts.endedFooter}</p>
  </main>`;
}

/** view is null for the "Sharing ended" page. The title has no name, because chat apps store link previews. */
export function renderSharePage(view: SharePageView | null, language: Language): string {
  const texts = TEXTS_BY_LANGUAGE[language];
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${view ? `<meta http-equiv="refresh" content="${LIMITS.sharePositionIntervalSec}">` : ''}
  <link rel="icon" href="data:,">
  <title>${view ? texts.title : texts.endedTitle} · Porchplate</title>
  <style>${STYLES}</style>
</head>
<body>
  ${view ? renderActiveBody(view, language) : renderEndedBody(language)}
</body>
</html>`;
}
