import type { Coordinates } from '@porchplate/contract';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import MapView, { Circle, Marker, Polyline, type LatLng, type MapPressEvent, type Region } from 'react-native-maps';
import {
  getCameraBounds,
  getFramePadding,
  getMetersPerLongitudeDegree,
  type CameraBounds,
} from '../../components/map/cameraBounds';
import { getMarkerAnchor, getMarkerZIndex } from '../../components/map/markerAnchor';
import { MarkerView, PIN_HEIGHT } from '../../components/map/MarkerView';
import { getAreaStyle, getRouteStyle } from '../../components/map/overlayStyles';
import { getVisibleArea } from '../../components/map/viewport';
import { useColors, useIsDarkMode } from '../../theme';
import type { MapMarker, MapViewProps } from '../mapTypes';

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion({ south, west, north, east }: CameraBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function NativeMarker({ marker, onPress }: { marker: MapMarker; onPress?(markerId: string): void }): ReactElement {
  const anchor = getMarkerAnchor(marker.kind);
  return (
    <Marker
      coordinate={toLatLng(marker.coordinates)}
      // Google's map reads anchor and Apple's reads centerOffset. Only the pin is anchored off its centre.
      anchor={anchor}
      centerOffset={{ x: 0, y: (0.5 - anchor.y) * PIN_HEIGHT }}
      zIndex={getMarkerZIndex(marker)}
      stopPropagation
      onPress={() => onPress?.(marker.id)}
    >
      <View accessible role={onPress ? 'button' : 'img'} aria-label={marker.accessibilityLabel} collapsable={false}>
        <MarkerView marker={marker} />
      </View>
    </Marker>
  );
}

function NativeMapContent(props: MapViewProps & { layout: LayoutRectangle }): ReactElement {
  const { accessibilityLabel, camera, layout, markers = [], area, route = [], insets, onPress, onMarkerPress } = props;
  const colors = useColors();
  const isDarkMode = useIsDarkMode();
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const bounds = getCameraBounds(camera);

  const fitCamera = useEffectEvent(() => {
    const { width, height } = getVisibleArea(layout, insets);
    const padding = getFramePadding(width, height);
    mapRef.current?.fitToCoordinates(
      [toLatLng({ lat: bounds.south, lng: bounds.west }), toLatLng({ lat: bounds.north, lng: bounds.east })],
      // Both maps add mapPadding to this padding.
      { edgePadding: { top: padding, right: padding, bottom: padding, left: padding }, animated: hasFittedRef.current },
    );
    hasFittedRef.current = true;
  });

  useEffect(() => {
    if (isMapReady) {
      fitCamera();
    }
  }, [isMapReady, camera.key]);

  function handleRegionChange({ latitude, longitudeDelta }: Region): void {
    props.onScaleChange?.((longitudeDelta * getMetersPerLongitudeDegree(latitude)) / layout.width);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      initialRegion={toRegion(bounds)}
      // Also keeps the provider's logo and legal link uncovered.
      mapPadding={{ top: insets?.top ?? 0, right: 0, bottom: insets?.bottom ?? 0, left: 0 }}
      userInterfaceStyle={isDarkMode ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Otherwise Google's map swallows a tap on a shop's icon, and the pin cannot be dropped there.
      poiClickEnabled={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={handlePress}
      onRegionChangeComplete={handleRegionChange}
      style={StyleSheet.absoluteFill}
    >
      {area && <Circle center={toLatLng(area.centre)} radius={area.radiusMeters} {...getAreaStyle(colors)} />}
      {route.length > 1 && <Polyline coordinates={route.map(toLatLng)} lineJoin="round" {...getRouteStyle(colors)} />}
      {markers.map(marker => (
        // Google's map redraws a marker after a change of layout but not of colour, so a selection remounts it.
        <NativeMarker key={`${marker.id}:${Boolean(marker.isSelected)}`} marker={marker} onPress={onMarkerPress} />
      ))}
    </MapView>
  );
}

/** Apple's map on iOS and Google's on Android, where it must not mount without a key. */
export function NativeMap(props: MapViewProps): ReactElement {
  const { isInteractive = true, style } = props;
  const isDarkMode = useIsDarkMode();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  return (
    <View
      testID="nativeMap"
      onLayout={event => setLayout(event.nativeEvent.layout)}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[styles.map, style]}
    >
      {/* Google's map throws when it fits bounds without a size, and reads its colour scheme only when it mounts. */}
      {layout && layout.width > 0 && layout.height > 0 && (
        <NativeMapContent key={String(isDarkMode)} {...props} layout={layout} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
