import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { MapCamera, MapViewProps } from '../../services/mapTypes';
import { createStyles } from '../../theme';
import { SchematicControls } from './SchematicControls';
import { SchematicLayers } from './SchematicLayers';
import { SchematicLegend } from './SchematicLegend';
import { SchematicMarker } from './SchematicMarker';
import { useFramedCamera } from './useFramedCamera';
import {
  fitViewport,
  getAreaCentre,
  getVisibleArea,
  panViewport,
  projectCoordinates,
  unprojectPoint,
  zoomViewport,
  type Viewport,
} from './viewport';

const MAX_TAP_DISTANCE = 10;
const MIN_LEGEND_MAP_WIDTH = 200;
// Keeps framed markers out from under the zoom buttons.
const CONTROLS_MARGIN = 32;

function SchematicContent(props: MapViewProps & { layout: LayoutRectangle }): ReactElement {
  const { accessibilityLabel, layout, markers = [], area, route, isInteractive = true, onPress, onMarkerPress } = props;
  const styles = useStyles();
  const camera = useFramedCamera(props.camera);
  // The user's panning and zooming holds until another camera replaces the one that it started from.
  const [userView, setUserView] = useState<{ camera: MapCamera; viewport: Viewport } | null>(null);

  const visibleArea = getVisibleArea(layout, props.insets);
  const fittedViewport = fitViewport(camera, visibleArea, isInteractive ? CONTROLS_MARGIN : 0);
  const hasUserMoved = userView?.camera === camera;
  const viewport = hasUserMoved ? userView.viewport : fittedViewport;

  const { onScaleChange } = props;
  useEffect(() => onScaleChange?.(viewport.metersPerPoint), [onScaleChange, viewport.metersPerPoint]);

  function updateViewport(transform: (current: Viewport) => Viewport): void {
    setUserView(current => ({
      camera,
      viewport: transform(current?.camera === camera ? current.viewport : fittedViewport),
    }));
  }

  const pan = Gesture.Pan()
    .withTestId('mapPan')
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => updateViewport(current => panViewport(current, { x: changeX, y: changeY })));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      updateViewport(current => zoomViewport(current, scaleChange, { x: focalX, y: focalY })),
    );
  const tap = Gesture.Tap()
    .withTestId('mapTap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(point => onPress?.(unprojectPoint(viewport, point)));

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View accessible role="img" aria-label={accessibilityLabel} collapsable={false} style={StyleSheet.absoluteFill}>
          <SchematicLayers viewport={viewport} layout={layout} area={area} route={route} />
        </View>
      </GestureDetector>
      {layout.width >= MIN_LEGEND_MAP_WIDTH && <SchematicLegend viewport={viewport} visibleArea={visibleArea} />}
      <View style={styles.markers}>
        {markers.map(marker => (
          <SchematicMarker
            key={marker.id}
            marker={marker}
            point={projectCoordinates(viewport, marker.coordinates)}
            onPress={onMarkerPress}
          />
        ))}
      </View>
      {isInteractive && (
        <SchematicControls
          visibleArea={visibleArea}
          onZoom={factor => updateViewport(current => zoomViewport(current, factor, getAreaCentre(visibleArea)))}
          onRecentre={hasUserMoved ? () => setUserView(null) : undefined}
        />
      )}
    </>
  );
}

/** The map of an Android build without a Google key: everything to scale on a grid, but no streets. */
export function SchematicMap(props: MapViewProps): ReactElement {
  const { isInteractive = true, style } = props;
  const styles = useStyles();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  return (
    <View
      testID="schematicMap"
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={[styles.map, !isInteractive && styles.inert, style]}
    >
      {layout && layout.width > 0 && <SchematicContent {...props} layout={layout} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  map: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  inert: { pointerEvents: 'none' },
  markers: { ...StyleSheet.absoluteFill, zIndex: 0, pointerEvents: 'box-none' },
}));
