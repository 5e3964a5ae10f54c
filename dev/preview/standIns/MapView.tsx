import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { SchematicMap } from '../../../src/components/map/SchematicMap';
import type { MapViewProps } from '../../../src/services/mapTypes';
import { device } from '../device';
import { LibreMap } from './LibreMap';

export function MapView(props: MapViewProps): ReactElement {
  const hasNativeMap = useSyncExternalStore(device.subscribe, () => device.getState().hasNativeMap);

  useEffect(() => {
    device.lastRoute = props.route ?? device.lastRoute;
  }, [props.route]);

  return hasNativeMap ? <LibreMap {...props} /> : <SchematicMap {...props} />;
}
