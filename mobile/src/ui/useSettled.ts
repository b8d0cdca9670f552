import { useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';

/** Follows a value once it has stayed the same for that long. */
export function useSettled<Value extends string | boolean>(value: Value, milliseconds: number, first = value): Value {
  const { clock } = useDevice();
  const [settled, setSettled] = useState(first);
  useEffect(() => clock.after(milliseconds, () => setSettled(value)), [clock, milliseconds, value]);
  return settled;
}
