import { fitViewport, getScale, getVisibleArea, projectCoordinates, unprojectPoint, zoomViewport } from './viewport';

const PIN = { lat: 37.76, lng: -122.42 };

function createViewport(overrides = {}) {
  return { origin: PIN, originPoint: { x: 200, y: 300 }, metersPerPoint: 2, ...overrides };
}

it('centres the camera between the insets', () => {
  const area = getVisibleArea({ width: 400, height: 800 }, { top: 100, bottom: 400 });

  const viewport = fitViewport({ key: 'pin', points: [PIN], minSpanMeters: 400 }, area);

  expect(projectCoordinates(viewport, PIN)).toEqual({ x: expect.closeTo(200), y: expect.closeTo(250) });
});

it('keeps a positive scale when the insets cover the whole map', () => {
  const area = getVisibleArea({ width: 400, height: 300 }, { top: 100, bottom: 400 });

  const viewport = fitViewport({ key: 'pin', points: [PIN], minSpanMeters: 440 }, area);

  expect(viewport.metersPerPoint).toBeCloseTo(10);
});

it('draws north up and east to the right, at the same scale', () => {
  const point = projectCoordinates(createViewport(), { lat: 37.7608993, lng: -122.4188625 });

  expect(point).toEqual({ x: expect.closeTo(250, 1), y: expect.closeTo(250, 1) });
});

it('keeps the coordinates under the focal point while zooming', () => {
  const focalPoint = { x: 250, y: 250 };

  const viewport = zoomViewport(createViewport(), 4, focalPoint);

  expect(unprojectPoint(viewport, focalPoint)).toEqual({
    lat: expect.closeTo(37.7608993, 6),
    lng: expect.closeTo(-122.4188625, 6),
  });
});

it.each([
  [1e9, 0.125],
  [1e-9, 1000],
])('limits a zoom by %d to %d meters per point', (zoomFactor, expected) => {
  expect(zoomViewport(createViewport(), zoomFactor, { x: 0, y: 0 }).metersPerPoint).toBe(expected);
});

it.each([
  [0.125, 10, 80],
  [1, 50, 50],
  [4, 200, 50],
  [20, 1000, 50],
])('at %d meters per point shows a scale of %d m', (metersPerPoint, distanceMeters, length) => {
  expect(getScale(createViewport({ metersPerPoint }))).toEqual({ distanceMeters, length });
});
