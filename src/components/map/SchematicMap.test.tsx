import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle, Polyline } from 'react-native-svg';
import { renderScreen } from '../../testing/renderScreen';
import { SchematicMap } from './SchematicMap';

const PIN = { lat: 44, lng: -120 };
const PIN_MARKER = { id: 'pin', kind: 'pin', coordinates: PIN, accessibilityLabel: 'Pickup point' };

// 448 m over the 224 points between the frame's margins: 2 m a point.
const CAMERA = { key: 'first', points: [PIN], minSpanMeters: 448 };

/** Renders a map of 400 by 400 points, and returns a function that changes its props. */
function renderMap(initialProps = {}) {
  let setProps;
  function MapScreen() {
    const [props, setState] = useState(initialProps);
    setProps = setState;
    return <SchematicMap accessibilityLabel="Map" camera={CAMERA} markers={[PIN_MARKER]} {...props} />;
  }
  renderScreen(MapScreen);
  fireEvent(screen.getByTestId('schematicMap'), 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
  return props => act(() => setProps(props));
}

function getPinPoint() {
  const [{ translateX }, { translateY }] = screen.getByLabelText('Pickup point').props.style[0].transform;
  return { x: Math.round(translateX), y: Math.round(translateY) };
}

function panMap() {
  act(() =>
    fireGestureHandler(getByGestureTestId('mapPan'), [{ translationX: 0 }, { translationX: 0 }, { translationX: 30 }]),
  );
}

it('draws the area to scale', () => {
  renderMap({ markers: [], area: { centre: PIN, radiusMeters: 250 } });

  expect(screen.UNSAFE_getByType(Circle).props.r).toBeCloseTo(125);
});

it('draws the route through its points', () => {
  renderMap({ route: [PIN, { lat: 44.001, lng: -120 }] });

  expect(screen.UNSAFE_getAllByType(Polyline)[1].props.points).toMatch(/^200,200 200,144\.4\d+$/);
});

it('describes north and the scale', () => {
  renderMap();

  expect(screen.getByLabelText(/North is up\. Each square is 100 m wide\./)).toBeOnTheScreen();
});

it.each([
  ['Zoom in', '50 m'],
  ['Zoom out', '200 m'],
])('changes the scale on "%s" to %s', (name, expected) => {
  renderMap();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('reports the coordinates of a tap', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireGestureHandler(getByGestureTestId('mapTap'), [{ state: State.ACTIVE, x: 200, y: 150 }]);

  expect(onPress.mock.calls).toEqual([[{ lat: expect.closeTo(44.0008993, 6), lng: expect.closeTo(-120, 6) }]]);
});

it('reports a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress });

  fireEvent.press(screen.getByRole('button', { name: 'Pickup point' }));

  expect(onMarkerPress.mock.calls).toEqual([['pin']]);
});

it("keeps the user's panning while the camera's key stays the same", () => {
  const setProps = renderMap();
  panMap();

  setProps({ camera: { ...CAMERA, points: [{ lat: 45, lng: -121 }] } });

  expect(getPinPoint()).toEqual({ x: 230, y: 200 });
});

it('frames the camera again when its key changes', () => {
  const setProps = renderMap();
  panMap();

  setProps({ camera: { ...CAMERA, key: 'second' } });

  expect(getPinPoint()).toEqual({ x: 200, y: 200 });
});

it('returns to the frame on "Recentre the map"', () => {
  renderMap();
  panMap();

  fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));

  expect(getPinPoint()).toEqual({ x: 200, y: 200 });
});

it('has no controls when it is not interactive', () => {
  renderMap({ isInteractive: false });

  expect(screen.queryAllByRole('button')).toEqual([]);
});
