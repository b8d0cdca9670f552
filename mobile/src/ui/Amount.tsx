import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { Digits } from './Digits';
import type { ColorName } from './theme';

type Props = { value: number; size?: 'hero' | 'amount' | 'row'; color?: ColorName; centered?: boolean };

/** Rupiah, always on one line. */
export function Amount({ value, size = 'amount', ...look }: Props): ReactElement {
  return <Digits text={formatRupiah(value)} variant={size === 'row' ? 'figure' : size} {...look} />;
}
