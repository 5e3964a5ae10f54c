import {
  formatQueryCoordinates,
  type Coordinates,
  type Language,
  type Route,
  type TravelMode,
} from '@porchplate/contract';
import type { Services } from '../services/types';
import { api } from './api';

interface RouteRequest {
  destination: Coordinates;
  mode: TravelMode;
  language: Language;
}

const routingApi = api.injectEndpoints({
  endpoints: build => ({
    /** The origin is read at each request, so that polling follows the device and no position becomes a cache key. */
    getRoute: build.query<Route, RouteRequest>({
      async queryFn({ destination, mode, language }, { extra }, _options, baseQuery) {
        const origin = await (extra as Services).geolocation.getCurrentPosition().catch(() => null);
        if (!origin) {
          return { error: { code: 'route_not_found' } };
        }
        const { data, error } = await baseQuery({
          url: '/route/eta',
          params: { from: formatQueryCoordinates(origin), to: formatQueryCoordinates(destination), mode, language },
        });
        return error ? { error } : { data: data as Route };
      },
      // Refetches after a reconnect and a return to the foreground.
      providesTags: ['PickupPoint'],
      // The geometry ends at the pin, which must not outlive a revocation.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetRouteQuery } = routingApi;
