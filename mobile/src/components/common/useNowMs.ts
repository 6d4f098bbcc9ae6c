import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time, refreshed often enough for a text such as "2 minutes ago". */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
