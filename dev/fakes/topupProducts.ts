import type { TopupProduct } from '@qris/core/api/topups';
import { MOBILE_OPERATORS, type MobileOperator } from '@qris/core/rules/mobileOperators';

/** `markup` is what a distributor adds to that operator's prices. */
const OPERATORS: Record<MobileOperator, { code: string; markup: number }> = {
  Telkomsel: { code: 'TSEL', markup: 250 },
  'by.U': { code: 'BYU', markup: 200 },
  Indosat: { code: 'ISAT', markup: 650 },
  XL: { code: 'XL', markup: 750 },
  Axis: { code: 'AXIS', markup: 700 },
  Tri: { code: 'TRI', markup: 150 },
  Smartfren: { code: 'SMART', markup: 50 },
};

const CREDIT_THOUSANDS = [5, 10, 15, 20, 25, 50, 100];
const TOKEN_THOUSANDS = [20, 50, 100, 200, 500, 1_000];
const DATA_PACKAGES = [
  { gigabytes: 1, days: 3, price: 7_500, suggested: 10_000 },
  { gigabytes: 3, days: 7, price: 17_000, suggested: 20_000 },
  { gigabytes: 8, days: 30, price: 41_000, suggested: 45_000 },
  { gigabytes: 20, days: 30, price: 79_000, suggested: 85_000 },
];

/** What the fake biller sells. The prices are invented. */
export const topupProducts: TopupProduct[] = [
  ...MOBILE_OPERATORS.flatMap(phoneCredit),
  ...MOBILE_OPERATORS.flatMap(dataPackages),
  {
    code: 'DATA10',
    category: 'data',
    name: 'Telkomsel 1,5 GB 3 Hari',
    brand: 'Telkomsel',
    cost: 10_200,
    suggested: 12_000,
    available: true,
  },
  ...TOKEN_THOUSANDS.map(electricityToken),
  bill('PLNPASCA', 'PLN', 'Listrik Pascabayar'),
  bill('BPJS', 'BPJS', 'BPJS Kesehatan'),
  bill('PDAMBDG', 'PDAM', 'PDAM Kota Bandung'),
  bill('PDAMSBY', 'PDAM', 'PDAM Kota Surabaya'),
  bill('TELKOM', 'Telkom', 'Telkom dan IndiHome'),
];

function phoneCredit(brand: MobileOperator): TopupProduct[] {
  const { code, markup } = OPERATORS[brand];
  return CREDIT_THOUSANDS.map((thousands) => ({
    code: `${code}${thousands}`,
    category: 'credit',
    name: `Pulsa ${brand} ${thousands}.000`,
    brand,
    cost: thousands * 1_000 + markup,
    suggested: thousands * 1_000 + 2_000,
    available: thousands !== 15, // So that every operator has one that is out of stock.
  }));
}

function dataPackages(brand: MobileOperator): TopupProduct[] {
  const { code, markup } = OPERATORS[brand];
  return DATA_PACKAGES.map(({ gigabytes, days, price, suggested }) => ({
    code: `${code}D${gigabytes}`,
    category: 'data',
    name: `${brand} ${gigabytes} GB ${days} Hari`,
    brand,
    cost: price + markup,
    suggested,
    available: true,
  }));
}

function electricityToken(thousands: number): TopupProduct {
  const value = thousands * 1_000;
  return {
    code: `PLN${thousands}`,
    category: 'electricity',
    name: `Token PLN ${value.toLocaleString('id-ID')}`,
    brand: 'PLN',
    cost: value + 400,
    suggested: value + 3_000,
    available: true,
  };
}

function bill(code: string, brand: string, name: string): TopupProduct {
  return { code, category: 'bills', name, brand, cost: null, suggested: null, available: true };
}
