import { screen } from '@testing-library/react-native';
import { addProduct, stockProducts } from '../../../../test/support/products';
import { openApp, phone, renderApp, restartApp, shop, untilLive, world } from '../../../test/app';
import { signIn, signOut } from '../../../test/signIn';
import { eventually, press, see, type, untilGone } from '../../../test/user';

const coffee = { name: 'Kopi Susu', price: 10_000, sku: 'KS-01' };

async function goToProducts() {
  await press('Settings');
  await press(/^Manage Products/);
}

async function openProducts() {
  await openApp();
  await goToProducts();
}

async function fillNewProduct(name: string, price: string, sku = '') {
  await openProducts();
  await press('Add a product');
  await type('Product name', name);
  await type('Price', price);
  await type('SKU (optional)', sku);
}

async function productsOnServer() {
  return (await shop.owner.get('/products')).body.items;
}

function untilSaved(count: number) {
  return eventually(async () => expect(await phone.database.query('SELECT id FROM products')).toHaveLength(count));
}

describe('managing products', () => {
  test('the first product is added from the empty state, with its price as people write it', async () => {
    await fillNewProduct('Es Teh', 'Rp 20.000,-');

    await press('Save');

    expect(await see('Es Teh')).toBeVisible();
    expect(await productsOnServer()).toMatchObject([{ name: 'Es Teh', price: 20_000, sku: null }]);
  });

  test('the 000 key multiplies the typed price by a thousand', async () => {
    await fillNewProduct('Mesin Kopi', '1.500');

    await press('000');

    await eventually(() => expect(screen.getByLabelText('Price')).toHaveDisplayValue('1500000'));
  });

  test('a price with cents is refused, with the reason', async () => {
    await fillNewProduct('Es Teh', '20,5');

    await press('Save');

    expect(await see('Enter whole rupiah, with no cents')).toBeVisible();
  });

  test('typing a taken SKU names the product that has it', async () => {
    await addProduct(shop, coffee);

    await fillNewProduct('Es Teh', '5000', 'ks-01');

    expect(await see('Kopi Susu has this SKU')).toBeVisible();
  });

  test('a taken SKU is refused beside its field', async () => {
    await addProduct(shop, coffee);
    await fillNewProduct('Es Teh', '5000', 'ks-01');

    await press('Save');

    await eventually(() =>
      expect(screen.getByLabelText('SKU (optional)').props.accessibilityHint).toMatch(/^Another product/),
    );
  });

  test('offline, saving says so and keeps what was typed', async () => {
    await fillNewProduct('Es Teh', '5000');
    phone.network.turnOff();

    await press('Save');

    expect(await see("You're offline")).toBeVisible();
    expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Es Teh');
  });

  test('a price corrected after a lost reply makes no second product', async () => {
    await fillNewProduct('Es Teh', '50000');
    phone.network.loseReplies();
    await press('Save');
    await see("You're offline");
    phone.network.turnOn();

    await type('Price', '5000');
    await press('Save');

    await untilGone('Product name');
    expect(await productsOnServer()).toMatchObject([{ price: 5_000 }]);
  });

  test('a product is repriced', async () => {
    await addProduct(shop, coffee);
    await openProducts();
    await press(/Kopi Susu/);

    await type('Price', '12.000');
    await press('Save');

    await untilGone('Product name');
    expect(await see('Rp12.000')).toBeVisible();
  });

  test('deleting a half-edited product leads straight back to the list', async () => {
    await addProduct(shop, coffee);
    await openProducts();
    await press(/Kopi Susu/);
    await type('Price', '1');

    await press('Delete product');
    await press('Yes, delete');

    expect(await see('No products yet')).toBeVisible();
  });
});

describe('search', () => {
  test.each(['susu KOPI', 'ks-01', ' kópi '])('%j finds Kopi Susu alone', async (search) => {
    await addProduct(shop, coffee);
    await addProduct(shop, { name: 'Es Teh', price: 5_000 });
    await openProducts();
    await see('Es Teh');

    await type('Search by name or SKU', search);

    await untilGone('Es Teh');
    expect(screen.getByText('Kopi Susu')).toBeVisible();
  });
});

describe("the phone's copy", () => {
  test('opens with no network, though no product was ever on screen', async () => {
    await stockProducts(world, shop, 600);
    await openApp();
    await untilSaved(600);
    phone.network.turnOff();

    restartApp();
    await goToProducts();
    await type('Search by name or SKU', 'P600');

    expect(await see('Produk 600')).toBeVisible();
  });

  test('resumes a first download that was cut off', async () => {
    await stockProducts(world, shop, 600);
    phone.network.whenPhoneSends('GET /products?cursor=250 ', () => phone.network.turnOff());
    renderApp();
    await signIn(shop.owner.phone);
    await eventually(() => expect(phone.network.connected.get()).toBe(false));
    let startedOver = false;
    phone.network.whenPhoneSends('GET /products ', () => (startedOver = true));

    restartApp();
    phone.network.turnOn();

    await untilSaved(600);
    expect(startedOver).toBe(false);
  });

  test('is not asked for again because a payment came', async () => {
    await addProduct(shop, coffee);
    await openProducts();
    await see('Kopi Susu');
    let wasAskedFor = false;
    phone.network.whenPhoneSends('GET /products', () => (wasAskedFor = true));

    await shop.paySticker(50_000);
    await screen.findByText('Rp49.850', { includeHiddenElements: true });

    expect(wasAskedFor).toBe(false);
  });

  test('keeps a new price though the signal went just after it was saved', async () => {
    await addProduct(shop, coffee);
    await openProducts();
    await press(/Kopi Susu/);
    await type('Price', '12000');
    phone.network.killStreamSilently();
    phone.network.whenPhoneSends('GET /products', () => phone.network.turnOff());
    await press('Save');
    await see(/^You're offline. Changing products/);

    restartApp();
    await goToProducts();

    expect(await see('Rp12.000')).toBeVisible();
  });

  test('loses a product that is deleted on another phone', async () => {
    const { id } = await addProduct(shop, coffee);
    await openProducts();
    await see('Kopi Susu');

    await shop.owner.delete(`/products/${id}`);

    expect(await see('No products yet')).toBeVisible();
  });

  test('is not shown to another shop that signs in on the phone', async () => {
    await addProduct(shop, coffee);
    const neighbour = await world.openShop();
    await openApp();
    await untilSaved(1);
    await signOut();

    await signIn(neighbour.owner.phone);
    await untilLive();
    await goToProducts();

    expect(await see('No products yet')).toBeVisible();
  });
});
