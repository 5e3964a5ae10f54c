import { useEffect, useEffectEvent, useState } from 'react';

export function usePolling<Value>(readValue: () => Promise<Value>, intervalMs: number): Value | undefined {
  const [value, setValue] = useState<Value>();
  const poll = useEffectEvent(async () => setValue(await readValue()));

  useEffect(() => {
    const timer = setInterval(() => poll(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return value;
}
