import { useRef, type ReactElement } from 'react';
import { DEMO_ACCOUNTS } from '../../seed/demoAccounts';
import { devApi } from '../devApi';
import { TOKEN_KEY } from '../device';
import { DeviceControls } from './DeviceControls';
import { SentMessages } from './SentMessages';
import { usePolling } from './usePolling';

const CLOCK_STEPS_MINUTES = [5, 15, 60, 180];

export function DevShell(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const phone = usePolling(async () => {
    const device = frame.current?.contentWindow?.device;
    return device && { device, state: device.getState() };
  }, 200);

  async function signIn({ email, mode }: (typeof DEMO_ACCOUNTS)[number]): Promise<void> {
    const { data } = await devApi.post('/dev/sessions', { email });
    sessionStorage.clear();
    sessionStorage.setItem(TOKEN_KEY, data.token);
    sessionStorage.setItem('preferences', JSON.stringify({ mode }));
    location.reload();
  }

  async function advanceClock(minutes: number): Promise<void> {
    const { data } = await devApi.post('/dev/clock', { advanceSec: minutes * 60 });
    phone?.device.update({ clockOffsetSec: data.offsetSec });
  }

  return (
    <div className="shell">
      <iframe ref={frame} title="Phone" src="/" />
      <div className="panel">
        <fieldset>
          <legend>Sign in (each browser tab is its own phone)</legend>
          {DEMO_ACCOUNTS.map(account => (
            <button key={account.email} onClick={() => signIn(account)}>
              {account.label}
            </button>
          ))}
        </fieldset>
        <fieldset>
          <legend>Clock (+{Math.round((phone?.state.clockOffsetSec ?? 0) / 60)} min)</legend>
          {CLOCK_STEPS_MINUTES.map(minutes => (
            <button key={minutes} onClick={() => advanceClock(minutes)}>
              +{minutes} min
            </button>
          ))}
        </fieldset>
        {phone && <DeviceControls {...phone} />}
        <SentMessages />
      </div>
    </div>
  );
}
