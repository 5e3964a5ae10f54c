import { calculateDistanceMeters } from '@porchplate/contract';
import { getCameraBounds } from './cameraBounds';

it('encloses all points', () => {
  const points = [
    { lat: 37.75, lng: -122.41 },
    { lat: 37.77, lng: -122.43 },
    { lat: 37.76, lng: -122.42 },
  ];

  const bounds = getCameraBounds({ key: 'route', points, minSpanMeters: 300 });

  expect(bounds).toEqual({ south: 37.75, west: -122.43, north: 37.77, east: -122.41 });
});

it.each([0, 60])('widens a single point at latitude %d to the minimum span', lat => {
  const { south, west, north, east } = getCameraBounds({ key: 'pin', points: [{ lat, lng: 10 }], minSpanMeters: 500 });

  expect(calculateDistanceMeters({ lat: south, lng: 10 }, { lat: north, lng: 10 })).toBeCloseTo(500, 0);
  expect(calculateDistanceMeters({ lat, lng: west }, { lat, lng: east })).toBeCloseTo(500, 0);
});
