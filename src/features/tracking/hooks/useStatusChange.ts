import type { OrderStatus } from '@porchplate/contract';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls onChange when the status changes on screen, and not for the status that the screen opened with. */
export function useStatusChange(status: OrderStatus, onChange: (status: OrderStatus) => void): void {
  const previousStatus = useRef(status);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    if (status !== previousStatus.current) {
      previousStatus.current = status;
      handleChange(status);
    }
  }, [status]);
}
