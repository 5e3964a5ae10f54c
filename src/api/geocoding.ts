import {
  formatQueryCoordinates,
  type Coordinates,
  type GeocodeQuery,
  type GeocodeResult,
  type Page,
  type ReverseGeocodeResult,
} from '@porchplate/contract';
import { api } from './api';

const geocodingApi = api.injectEndpoints({
  endpoints: build => ({
    listGeocodeResults: build.query<Page<GeocodeResult>, GeocodeQuery>({
      query: ({ q, origin }) => ({
        url: '/geo/resolve',
        params: { q, origin: origin && formatQueryCoordinates(origin) },
      }),
    }),
    reverseGeocode: build.query<ReverseGeocodeResult, Coordinates>({
      query: position => ({ url: '/geo/reverse', params: { position: formatQueryCoordinates(position) } }),
      // The tag repeats a lookup that failed offline once the connection returns.
      providesTags: ['Discover'],
    }),
  }),
});

export const { useListGeocodeResultsQuery, useReverseGeocodeQuery } = geocodingApi;
