import { fireEvent, screen, within } from '@testing-library/react-native';
import { Text } from 'react-native';
import { stockProducts } from '../../../../test/support/products';
import { openApp, shop, world } from '../../../test/app';
import { openPos } from '../../../test/pos';
import { redraws } from '../../../test/search';
import { see } from '../../../test/user';
import { CartPanel } from './CartPanel';
import { ProductTile } from './ProductTile';

/** React gives a text new props whenever the component around it is redrawn. */
function textPropsOutsideCart() {
  const inCart = within(screen.UNSAFE_getByType(CartPanel)).UNSAFE_getAllByType(Text);
  const outsideCart = screen.UNSAFE_getAllByType(Text).filter((text) => !inCart.includes(text));
  return outsideCart.map((text) => text.props);
}

beforeEach(async () => {
  await stockProducts(world, shop, 2_000);
  await openApp();
  await openPos();
  await see('Produk 1');
});

test('of 2,000 products, only about a screenful is drawn', () => {
  expect(screen.UNSAFE_getAllByType(ProductTile).length).toBeLessThan(60);
});

test('a tap takes one render', () => {
  const before = redraws;

  fireEvent.press(screen.getByText('Produk 1'));

  expect(redraws - before).toBe(1);
});

test('a tap redraws only that tile and the cart', () => {
  const before = textPropsOutsideCart();

  fireEvent.press(screen.getByText('Produk 1'));

  const redrawn = textPropsOutsideCart().filter((props) => !before.includes(props));
  expect(redrawn.map((props) => props.children)).toEqual(['Produk 1', 'Rp1.000', 1]);
});
