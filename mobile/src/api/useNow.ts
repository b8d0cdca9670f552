import { useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useApi } from './ApiContext';

/** The server's time, in milliseconds since 1970. The component draws again at each tick. */
export function useNow(tickMilliseconds = 1_000): number {
  const { clock } = useDevice();
  const [ticks, setTicks] = useState(0);
  useEffect(() => clock.after(tickMilliseconds, () => setTicks(ticks + 1)), [clock, tickMilliseconds, ticks]);
  return useApi().now();
}
