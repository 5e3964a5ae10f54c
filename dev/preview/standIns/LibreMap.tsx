import { Map, Marker, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { getCameraBounds, getFramePadding } from '../../../src/components/map/cameraBounds';
import { getMarkerAnchor, getMarkerZIndex } from '../../../src/components/map/markerAnchor';
import { MarkerView } from '../../../src/components/map/MarkerView';
import type { MapMarker, MapViewProps } from '../../../src/services/mapTypes';
import { useColors, useIsDarkMode } from '../../../src/theme';
import { createOverlay } from './mapOverlay';
import { createMapStyle } from './mapStyle';

setWorkerUrl(workerUrl);

function LibreMarker({
  map,
  marker,
  onPress,
}: {
  map: Map;
  marker: MapMarker;
  onPress?(markerId: string): void;
}): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const { lat, lng } = marker.coordinates;
  const anchor = getMarkerAnchor(marker.kind).y === 1 ? 'bottom' : 'center';
  const zIndex = getMarkerZIndex(marker);

  useEffect(() => {
    const libreMarker = new Marker({ element, anchor }).setLngLat([lng, lat]).addTo(map);
    element.style.zIndex = String(zIndex);
    return () => void libreMarker.remove();
  }, [map, element, anchor, zIndex, lat, lng]);

  return createPortal(
    <div
      role="img"
      aria-label={marker.accessibilityLabel}
      data-testid={`marker-${marker.kind}`}
      onClick={() => onPress?.(marker.id)}
      style={{ display: 'flex' }}
    >
      <MarkerView marker={marker} />
    </div>,
    element,
  );
}

export function LibreMap({
  accessibilityLabel,
  camera,
  markers = [],
  area,
  route,
  insets,
  isInteractive = true,
  onPress,
  onMarkerPress,
  onScaleChange,
  style,
}: MapViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const colors = useColors();
  const isDarkMode = useIsDarkMode();
  const overlayJson = JSON.stringify(createOverlay({ area, route }));

  const handlePress = useEffectEvent((lat: number, lng: number) => onPress?.({ lat, lng }));
  const reportScale = useEffectEvent((movedMap: Map) =>
    onScaleChange?.(movedMap.unproject([0, 0]).distanceTo(movedMap.unproject([1, 0]))),
  );
  const frameCamera = useEffectEvent(() => {
    const { top, bottom } = insets ?? { top: 0, bottom: 0 };
    const { clientWidth, clientHeight } = container.current!;
    const margin = getFramePadding(clientWidth, clientHeight - top - bottom);
    const { west, south, east, north } = getCameraBounds(camera);
    if (clientHeight > top + bottom) {
      map?.fitBounds([west, south, east, north], {
        animate: false,
        padding: { top: top + margin, bottom: bottom + margin, left: margin, right: margin },
      });
    }
  });

  useEffect(() => {
    const element = container.current!;
    const createdMap = new Map({
      container: element,
      interactive: isInteractive,
      attributionControl: false,
      fadeDuration: 0,
    });
    createdMap.on(
      'click',
      ({ lngLat, originalEvent }) =>
        originalEvent.target === createdMap.getCanvas() && handlePress(lngLat.lat, lngLat.lng),
    );
    createdMap.on('resize', () => frameCamera());
    createdMap.on('moveend', () => reportScale(createdMap));
    // The screenshots wait for this attribute.
    createdMap.on('render', () => element.setAttribute('data-map-state', 'drawing'));
    createdMap.on('idle', () => element.setAttribute('data-map-state', 'idle'));
    setMap(createdMap);
    return () => createdMap.remove();
  }, [isInteractive]);

  useEffect(() => frameCamera(), [map, camera.key, insets?.top, insets?.bottom]);

  useEffect(() => {
    map?.setStyle(createMapStyle(colors, isDarkMode, JSON.parse(overlayJson)));
  }, [map, colors, isDarkMode, overlayJson]);

  return (
    <View
      testID="map"
      aria-label={accessibilityLabel}
      style={[{ overflow: 'hidden', pointerEvents: isInteractive ? 'auto' : 'none' }, style]}
    >
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {map && markers.map(marker => <LibreMarker key={marker.id} map={map} marker={marker} onPress={onMarkerPress} />)}
    </View>
  );
}
