import type { Coordinates, Language, Route, TravelMode } from '@porchplate/contract';

export interface RouteRequest {
  from: Coordinates;
  to: Coordinates;
  mode: TravelMode;
  language: Language;
  departureTime: Date;
}

export interface Router {
  /** Throws routing_unavailable if the queue is full, as calculateRoute would. */
  assertCapacity(): void;
  /** Rejects with an ApiError whose code is route_not_found or routing_unavailable. */
  calculateRoute(request: RouteRequest): Promise<Route>;
}
