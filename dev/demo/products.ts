import type { ProductFields, ProductRequest } from '@qris/core/api/products';
import { createProduct } from '../../server/src/features/products/createProduct';
import { chooseId } from './chance';
import type { Demo } from './Demo';
import { demoOwner } from './owner';

export const DISHES = [
  { sku: 'MKN-01', name: 'Nasi Goreng', price: 18_000 },
  { sku: 'MKN-02', name: 'Nasi Goreng Spesial', price: 25_000 },
  { sku: 'MKN-03', name: 'Mi Goreng', price: 15_000 },
  { sku: 'MKN-04', name: 'Ayam Geprek', price: 20_000 },
  { sku: 'MKN-05', name: 'Nasi Timbel Ayam Bakar', price: 28_000 },
  { sku: 'MKN-06', name: 'Soto Bandung', price: 22_000 },
  { sku: 'MKN-07', name: 'Gado-Gado', price: 16_000 },
  { sku: 'MKN-08', name: 'Batagor', price: 12_000 },
  { sku: 'MKN-09', name: 'Pisang Goreng', price: 10_000 },
].map(withId);

export const DRINKS = [
  { sku: 'MNM-01', name: 'Es Teh Manis', price: 5_000 },
  { sku: 'MNM-02', name: 'Es Jeruk', price: 7_000 },
  { sku: 'MNM-03', name: 'Kopi Susu', price: 10_000 },
  { sku: 'MNM-04', name: 'Bandrek', price: 8_000 },
  { sku: 'MNM-05', name: 'Jus Alpukat', price: 13_000 },
  { sku: 'MNM-06', name: 'Air Mineral', price: 4_000 },
].map(withId);

export async function seedProducts({ services: { db } }: Demo): Promise<void> {
  const { merchantId } = await demoOwner(db);
  for (const product of [...DISHES, ...DRINKS]) await createProduct(db, merchantId, product);
}

function withId(product: ProductFields): ProductRequest {
  return { ...product, id: chooseId(`product ${product.name}`) };
}
