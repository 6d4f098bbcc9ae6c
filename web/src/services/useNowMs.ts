import { useInterval } from '@mantine/hooks';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

/** Returns the current time, refreshed every minute, for texts such as "5 minutes ago". */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useInterval(() => setNowMs(Date.now()), millisecondsInMinute, { autoInvoke: true });
  return nowMs;
}
