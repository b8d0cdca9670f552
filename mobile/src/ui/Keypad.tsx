import { MAX_RUPIAH } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { DigitKeys } from './DigitKeys';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

type Props = { value: number; onChange: (value: number) => void };

/** Types whole rupiah. Holding the delete key clears the amount. It gives way to the phone's own keyboard. */
export function Keypad({ value, onChange }: Props): ReactElement | null {
  const isKeyboardOpen = useIsKeyboardOpen();
  if (isKeyboardOpen) return null;

  function append(digits: string): void {
    const longer = Number(`${value}${digits}`);
    if (longer <= MAX_RUPIAH) onChange(longer);
  }

  return (
    <DigitKeys
      hasThousandKey
      onDigits={append}
      onDelete={() => onChange(Math.floor(value / 10))}
      onClear={() => onChange(0)}
    />
  );
}
