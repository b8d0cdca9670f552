import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { addProduct, stockProducts } from '../../../../test/support/products';
import { test } from '../../../../test/support/serverTest';
import { openStream } from '../../../../test/support/stream';

const tea = (fields = {}) => ({ id: randomUUID(), name: 'Es Teh', price: 5_000, ...fields });
const list = async (member, cursor) => (await member.get(cursor ? `/products?cursor=${cursor}` : '/products')).body;

describe('adding a product', () => {
  test('a cashier sees it, tidied', async ({ shop }) => {
    await shop.owner.post('/products', tea({ name: ' Es  Teh\nManis ', sku: ' ' }));

    const { items } = await list(await shop.addCashier());

    expect(items).toMatchObject([{ name: 'Es Teh Manis', price: 5_000, sku: null, active: true }]);
  });

  test('the same request twice at once adds one', async ({ shop }) => {
    const request = tea({ sku: 'TEH' });

    const replies = await Promise.all([shop.owner.post('/products', request), shop.owner.post('/products', request)]);

    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect((await list(shop.owner)).items).toHaveLength(1);
  });

  test("another shop can't take it over by its id", async ({ world, shop }) => {
    const request = tea();
    await shop.owner.post('/products', request);
    const neighbour = await world.openShop();

    expect((await neighbour.owner.post('/products', request)).body.code).toBe('id_reused');
  });

  test.for([
    [{ name: ' ' }, 'name is required'],
    [{ price: 0 }, 'price is too small'],
    [{ price: 20.5 }, 'price must be a whole number of rupiah'],
    [{ sku: '8'.repeat(41) }, 'sku is too long'],
  ])('%j is refused with its cause', async ([fields, message], { shop }) => {
    expect((await shop.owner.post('/products', tea(fields))).body.message).toBe(message);
  });

  test('the 10,001st is refused until one is deleted', async ({ world, shop }) => {
    await stockProducts(world, shop, 9_999);
    const last = await addProduct(shop, tea());
    expect((await shop.owner.post('/products', tea())).body.code).toBe('too_many_products');

    await shop.owner.delete(`/products/${last.id}`);
    expect((await shop.owner.post('/products', tea())).status).toBe(200);
  });
});

describe('an SKU', () => {
  test("can't be given to a second product, in any case", async ({ shop }) => {
    await addProduct(shop, tea({ sku: 'TEH-01' }));
    const other = await addProduct(shop, tea());

    expect((await shop.owner.post('/products', tea({ sku: 'teh-01 ' }))).body.code).toBe('sku_taken');
    expect((await shop.owner.put(`/products/${other.id}`, tea({ sku: 'Teh-01' }))).body.code).toBe('sku_taken');
  });

  test('stays with its product through a change of price', async ({ shop }) => {
    const product = await addProduct(shop, tea({ sku: '0089' }));

    const { body } = await shop.owner.put(`/products/${product.id}`, { ...product, price: 6_000 });

    expect(body).toMatchObject({ sku: '0089', price: 6_000 });
  });

  test('is free again once its product is deleted', async ({ shop }) => {
    const product = await addProduct(shop, tea({ sku: 'TEH' }));
    await shop.owner.delete(`/products/${product.id}`);

    expect((await shop.owner.post('/products', tea({ sku: 'TEH' }))).status).toBe(200);
  });

  test('may be used by another shop', async ({ world, shop }) => {
    await addProduct(await world.openShop(), tea({ sku: 'TEH' }));

    expect((await shop.owner.post('/products', tea({ sku: 'TEH' }))).status).toBe(200);
  });
});

describe('a deleted product', () => {
  async function addAndDelete(shop) {
    const product = await addProduct(shop, tea());
    return (await shop.owner.delete(`/products/${product.id}`)).body;
  }

  test('is not listed to a new phone', async ({ shop }) => {
    await addAndDelete(shop);

    expect((await list(shop.owner)).items).toEqual([]);
  });

  test('can be deleted again, after a lost reply', async ({ shop }) => {
    const deleted = await addAndDelete(shop);

    expect((await shop.owner.delete(`/products/${deleted.id}`)).body).toEqual(deleted);
  });

  test('is not brought back by an edit from another phone', async ({ shop }) => {
    const deleted = await addAndDelete(shop);

    expect((await shop.owner.put(`/products/${deleted.id}`, tea())).status).toBe(404);
  });
});

describe('keeping a phone up to date', () => {
  test('a phone that resumes gets only what changed', async ({ world, shop }) => {
    await stockProducts(world, shop, 5);
    const { items, resumeCursor } = await list(shop.owner);
    await shop.owner.put(`/products/${items[1].id}`, tea({ price: 6_000 }));
    await shop.owner.delete(`/products/${items[0].id}`);

    expect((await list(shop.owner, resumeCursor)).items).toMatchObject([
      { id: items[1].id, price: 6_000 },
      { id: items[0].id, active: false },
    ]);
  });

  test('when nothing changed, it gets nothing and keeps its place', async ({ shop }) => {
    await addProduct(shop, tea());
    const { resumeCursor } = await list(shop.owner);

    expect(await list(shop.owner, resumeCursor)).toEqual({ items: [], nextCursor: null, resumeCursor });
  });

  test('a deletion between two pages comes on the second', async ({ world, shop }) => {
    await stockProducts(world, shop, 251);
    const first = await list(shop.owner);
    await shop.owner.delete(`/products/${first.items[0].id}`);

    const second = await list(shop.owner, first.nextCursor);

    expect(second).toMatchObject({
      items: [{ name: 'Produk 251' }, { name: 'Produk 1', active: false }],
      nextCursor: null,
    });
  });

  test("a cashier's open app is told of a change", async ({ world, shop }) => {
    const stream = await openStream(world.url, (await shop.addCashier()).token);

    await addProduct(shop, tea());

    await expect.poll(stream.events).toMatchObject([{ event: { type: 'products' } }]);
  });
});
