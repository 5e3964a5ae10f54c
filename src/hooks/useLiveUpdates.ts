import { useEffect } from 'react';
import { ALL_TAGS, api, LIVE_TAGS } from '../api/api';
import { applyServerEvent } from '../api/applyServerEvent';
import { connectEventSocket } from '../api/eventSocket';
import { useServices } from '../services/ServicesContext';
import { dataSynced, socketStatusChanged } from '../store/connectionSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sessionEnded } from '../store/sessionSlice';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';

const POLLING_INTERVAL_MS = 10_000;

/** Keeps the cached data current while the app is online and in the foreground: by socket, or else by polling. */
export function useLiveUpdates(): void {
  const services = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(state => state.session.token);
  const isSocketDown = useAppSelector(state => state.connection.isSocketDown);
  const isOnline = useIsOnline();
  const isActive = useIsForeground() && isOnline;

  useEffect(() => {
    if (!isActive || !token) {
      return;
    }
    const disconnect = connectEventSocket(services, token, {
      onOpen() {
        dispatch(socketStatusChanged({ isDown: false }));
        dispatch(dataSynced(services.clock.now().toISOString()));
        // Events that were sent before this connection opened are lost.
        dispatch(api.util.invalidateTags([...ALL_TAGS]));
      },
      onEvent: event => dispatch(applyServerEvent(event)),
      onDown: () => dispatch(socketStatusChanged({ isDown: true })),
      onSessionEnded: () => dispatch(sessionEnded('expired')),
    });
    return () => {
      disconnect();
      dispatch(socketStatusChanged({ isDown: false }));
    };
  }, [services, dispatch, token, isActive]);

  useEffect(() => {
    if (!isSocketDown) {
      return;
    }
    dispatch(api.util.invalidateTags([...ALL_TAGS]));
    const timer = setInterval(() => dispatch(api.util.invalidateTags([...LIVE_TAGS])), POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isSocketDown]);
}
