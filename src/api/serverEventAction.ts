import type { ServerEvent } from '@porchplate/contract';
import { createAction } from '@reduxjs/toolkit';

/** Dispatched for every WebSocket frame, for the slices and listeners that keep live state. */
export const serverEventReceived = createAction<ServerEvent>('serverEventReceived');
