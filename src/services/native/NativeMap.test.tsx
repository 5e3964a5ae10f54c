import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import { NativeMap } from './NativeMap';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    fitToCoordinates = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Circle: 'Circle', Marker: 'Marker', Polyline: 'Polyline' };
});

const PIN = { lat: 44, lng: -120 };
const POSITION = { lat: 44.01, lng: -120.02 };
const PIN_MARKER = { id: 'pin', kind: 'pin', coordinates: PIN, accessibilityLabel: 'Pickup point' };
const CAMERA = { key: 'first', points: [PIN, POSITION], minSpanMeters: 300 };

function createMap(props) {
  return <NativeMap accessibilityLabel="Map" camera={CAMERA} markers={[PIN_MARKER]} {...props} />;
}

function renderReadyMap(props = {}, layout = { width: 390, height: 800 }) {
  render(createMap(props));
  fireEvent(screen.getByTestId('nativeMap'), 'layout', { nativeEvent: { layout } });
  const map = screen.UNSAFE_getByType(MapView);
  fireEvent(map, 'mapReady');
  return { map, fitToCoordinates: map.instance.fitToCoordinates };
}

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  it('mounts no map before it has a size', () => {
    render(createMap());

    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  it("frames the camera's points without animation when the map is ready", () => {
    const { fitToCoordinates } = renderReadyMap();

    expect(fitToCoordinates.mock.calls).toEqual([
      [
        [
          { latitude: 44, longitude: -120.02 },
          { latitude: 44.01, longitude: -120 },
        ],
        { edgePadding: { top: 56, right: 56, bottom: 56, left: 56 }, animated: false },
      ],
    ]);
  });

  it('reports the scale of the region that the camera rests on', () => {
    const onScaleChange = jest.fn();
    const { map } = renderReadyMap({ onScaleChange }, { width: 400, height: 800 });

    fireEvent(map, 'regionChangeComplete', { latitude: 60, longitude: 10, latitudeDelta: 0.04, longitudeDelta: 0.04 });

    expect(onScaleChange).toHaveBeenCalledWith(expect.closeTo(5.56));
  });

  it('shrinks the padding to fit a thumbnail', () => {
    const { fitToCoordinates } = renderReadyMap({}, { width: 108, height: 84 });

    expect(fitToCoordinates.mock.lastCall[1].edgePadding.top).toBe(14);
  });

  it('leaves the camera alone when only its points change', () => {
    const { fitToCoordinates } = renderReadyMap();

    screen.rerender(createMap({ camera: { ...CAMERA, points: [PIN] } }));

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('animates to a camera with a new key', () => {
    const { fitToCoordinates } = renderReadyMap();

    screen.rerender(createMap({ camera: { ...CAMERA, key: 'second' } }));

    expect(fitToCoordinates.mock.calls.map(([, options]) => options.animated)).toEqual([false, true]);
  });

  it('pads the map by the covered heights', () => {
    const { map } = renderReadyMap({ insets: { top: 100, bottom: 320 } });

    expect(map.props.mapPadding).toEqual({ top: 100, right: 0, bottom: 320, left: 0 });
  });

  it("puts the pin's tip on its coordinates", () => {
    renderReadyMap();

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      coordinate: { latitude: 44, longitude: -120 },
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -22 },
    });
  });

  it('draws the area', () => {
    renderReadyMap({ area: { centre: PIN, radiusMeters: 350 } });

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: { latitude: 44, longitude: -120 },
      radius: 350,
    });
  });

  it('draws the route', () => {
    renderReadyMap({ route: [POSITION, PIN] });

    expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual([
      { latitude: 44.01, longitude: -120.02 },
      { latitude: 44, longitude: -120 },
    ]);
  });

  it.each([
    ['press', [[PIN]]],
    ['marker-press', []],
  ])('turns the map event "%s" into the onPress calls %j', (action, expected) => {
    const onPress = jest.fn();
    const { map } = renderReadyMap({ onPress });

    fireEvent(map, 'press', { nativeEvent: { action, coordinate: { latitude: 44, longitude: -120 } } });

    expect(onPress.mock.calls).toEqual(expected);
  });

  it('reports a pressed marker', () => {
    const onMarkerPress = jest.fn();
    renderReadyMap({ onMarkerPress });

    fireEvent.press(screen.getByRole('button', { name: 'Pickup point' }));

    expect(onMarkerPress.mock.calls).toEqual([['pin']]);
  });
});
