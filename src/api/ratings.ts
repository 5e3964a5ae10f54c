import type { CreateRatingRequest, Rating } from '@porchplate/contract';
import { api } from './api';

const ratingsApi = api.injectEndpoints({
  endpoints: build => ({
    createRating: build.mutation<Rating, CreateRatingRequest & { orderId: string }>({
      query: ({ orderId, ...data }) => ({ method: 'POST', url: `/orders/${orderId}/rating`, data }),
      invalidatesTags: (_rating, _error, { orderId }) => [{ type: 'Order', id: orderId }, 'OrderList', 'Chef'],
    }),
  }),
});

export const { useCreateRatingMutation } = ratingsApi;
