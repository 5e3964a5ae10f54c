/** The colours are the app's theme tokens. */
export const STYLES = `
:root {
  color-scheme: light dark;
  --brand: #E65C00; --primary: #C2460A; --on-primary: #FFFFFF; --primary-container: #FFF3EA;
  --gradient-start: #CC4A08; --gradient-end: #D3216F;
  --background: #F8F7F5; --surface: #FFFFFF; --surface-muted: #F1EFEC;
  --text: #1E2329; --text-muted: #5E6770; --border: #E4E1DC;
  --success: #0B7A43; --success-container: #E5F6EC; --warning: #8A5300; --warning-container: #FFF3D6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --brand: #FF8F4D; --primary: #FF8F4D; --on-primary: #1A0E06; --primary-container: #3A2416;
    --gradient-start: #8F3305; --gradient-end: #8E164B;
    --background: #141517; --surface: #1F2023; --surface-muted: #2A2C30;
    --text: #F3F4F5; --text-muted: #A9B0B8; --border: #36393E;
    --success: #5FD597; --success-container: #14301F; --warning: #F5C15C; --warning-container: #372A0E;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 Inter, system-ui, -apple-system, Roboto, sans-serif;
}
header { background: linear-gradient(120deg, var(--gradient-start), var(--gradient-end)); color: #FFFFFF; }
header > div, main { max-width: 28rem; margin: 0 auto; padding: 0 1rem; }
header > div { padding-block: 1.25rem 3.5rem; }
main { margin-top: -2.25rem; padding-bottom: 2rem; display: grid; gap: .75rem; }
h1 { font-size: 1.375rem; line-height: 1.27; }
header h1 { margin-top: .75rem; }
h2 { font-size: 1.0625rem; line-height: 1.3; }
.wordmark { font-weight: 700; }
.card { background: var(--surface); border: 1px solid var(--border); border-radius: 1rem; padding: 1rem; }
.summary { display: grid; gap: .25rem; text-align: center; }
.status { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: .5rem; }
.chip { border-radius: 1rem; padding: .125rem .75rem; font-size: .875rem; font-weight: 600; background: var(--surface-muted); }
.chip.live { color: var(--success); background: var(--success-container); }
.chip.paused { color: var(--warning); background: var(--warning-container); }
.muted { color: var(--text-muted); font-size: .875rem; }
.notice { margin-top: .75rem; padding: .75rem; border-radius: .75rem; font-size: .875rem; color: var(--warning); background: var(--warning-container); }
.emblem {
  display: grid; place-items: center; width: 4rem; height: 4rem; margin: 3rem auto 2.75rem; border-radius: 50%;
  color: var(--on-primary); background: var(--primary);
  box-shadow: 0 0 0 1rem color-mix(in srgb, var(--brand) 18%, transparent), 0 0 0 2rem color-mix(in srgb, var(--brand) 8%, transparent);
}
.emblem svg { width: 2rem; height: 2rem; fill: currentColor; }
.button {
  display: block; margin-top: 1rem; padding: .875rem 1rem; border-radius: .875rem; text-align: center;
  font-weight: 600; text-decoration: none; color: var(--on-primary); background: var(--primary);
}
.button:active { opacity: .8; }
.map-links { display: flex; gap: .5rem; }
.map-links .button { flex: 1; margin-top: .5rem; padding-inline: .5rem; font-size: .875rem; color: var(--primary); background: var(--primary-container); }
.meter { height: .375rem; margin-top: .75rem; border-radius: .25rem; background: var(--surface-muted); overflow: hidden; }
.meter > div { height: 100%; background: var(--brand); }
.credit { font-size: .75rem; }
.footnote { padding: 0 1rem; text-align: center; }
`;
