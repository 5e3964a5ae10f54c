import { calculateDistanceMeters } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { devApi } from '../devApi';
import type { Device, DeviceState } from '../device';

const STEP_METERS = 200;

function Checkbox({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}): ReactElement {
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={event => onChange(event.target.checked)} /> {label}
    </label>
  );
}

export function DeviceControls({ device, state }: { device: Device; state: DeviceState }): ReactElement {
  function moveAlongRoute(): void {
    const route = device.lastRoute;
    const distances = route.map(point => calculateDistanceMeters(state.position ?? point, point));
    const nearestIndex = distances.indexOf(Math.min(...distances));
    const nextPoint =
      route.find((_, index) => index > nearestIndex && distances[index]! >= STEP_METERS) ?? route.at(-1)!;
    device.update({ position: { ...nextPoint, accuracyMeters: 10 } });
  }

  async function resetPosition(): Promise<void> {
    const { data } = await devApi.get('/dev/region');
    device.update({ position: { ...data.centre, accuracyMeters: 10 } });
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      <button onClick={moveAlongRoute} disabled={device.lastRoute.length === 0}>
        Move along the route
      </button>
      <button onClick={resetPosition}>Reset position</button>
      <Checkbox label="Network" isChecked={state.isOnline} onChange={isOnline => device.update({ isOnline })} />
      <Checkbox
        label="WebSocket"
        isChecked={!state.isSocketBlocked}
        onChange={isAllowed => device.update({ isSocketBlocked: !isAllowed })}
      />
      <Checkbox
        label="Street map"
        isChecked={state.hasNativeMap}
        onChange={hasNativeMap => device.update({ hasNativeMap })}
      />
      <Checkbox
        label="Large text"
        isChecked={state.fontScale > 1}
        onChange={isLarge => device.update({ fontScale: isLarge ? 2 : 1 })}
      />
      {Object.entries(state.permissions).map(([name, status]) => (
        <Checkbox
          key={name}
          label={`Permission: ${name}`}
          isChecked={status !== 'blocked'}
          onChange={isGranted =>
            device.update({ permissions: { ...state.permissions, [name]: isGranted ? 'granted' : 'blocked' } })
          }
        />
      ))}
    </fieldset>
  );
}
