import type { ReactElement } from 'react';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { CartPanel } from './CartPanel';
import { ProductPicker } from './ProductPicker';
import { useStoredCarts } from './useStoredCarts';

/** Nothing at this level reads the cart, so a tap redraws only its tile and the cart's panel. */
export function PosScreen(): ReactElement {
  const isRestored = useStoredCarts();
  if (!isRestored) return <LoadingState />;

  return (
    <Screen edges={['top']} scrolls={false} footer={<CartPanel />}>
      <ProductPicker />
    </Screen>
  );
}
