import { z } from 'zod';

const EARTH_RADIUS_METERS = 6_371_008.8;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** A number in a query string. An empty value is rejected, where plain coercion would read it as 0. */
export const queryNumberSchema = z.string().trim().min(1).pipe(z.coerce.number());

/** A "lat,lng" pair in a query string. */
export const queryCoordinatesSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.tuple([queryNumberSchema.pipe(latitudeSchema), queryNumberSchema.pipe(longitudeSchema)]))
  .transform(([lat, lng]): Coordinates => ({ lat, lng }));

export function formatQueryCoordinates({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
