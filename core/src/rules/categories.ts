import type { Language } from './language';

/** `code` is the merchant category code (MCC) that goes into a QRIS payload. */
export type Category = { code: string; name: Record<Language, string> };

/** What a business may call itself, with the commonest kinds first. */
export const categories: readonly Category[] = [
  { code: '5812', name: { id: 'Warung makan atau kafe', en: 'Restaurant or café' } },
  { code: '5814', name: { id: 'Kaki lima atau jajanan', en: 'Street food or snacks' } },
  { code: '5811', name: { id: 'Katering', en: 'Catering' } },
  { code: '5462', name: { id: 'Roti dan kue', en: 'Bakery' } },
  { code: '5411', name: { id: 'Toko kelontong', en: 'Grocery' } },
  { code: '5499', name: { id: 'Toko bahan makanan', en: 'Other food shop' } },
  { code: '5331', name: { id: 'Toko serba ada', en: 'Variety store' } },
  { code: '5651', name: { id: 'Pakaian', en: 'Clothing' } },
  { code: '5661', name: { id: 'Sepatu', en: 'Shoes' } },
  { code: '5732', name: { id: 'Elektronik', en: 'Electronics' } },
  { code: '5912', name: { id: 'Apotek', en: 'Pharmacy' } },
  { code: '5943', name: { id: 'Alat tulis', en: 'Stationery' } },
  { code: '5947', name: { id: 'Oleh-oleh dan suvenir', en: 'Gifts and souvenirs' } },
  { code: '5977', name: { id: 'Kosmetik', en: 'Cosmetics' } },
  { code: '5211', name: { id: 'Bahan bangunan', en: 'Building supplies' } },
  { code: '4812', name: { id: 'Toko HP', en: 'Phone shop' } },
  { code: '4814', name: { id: 'Konter pulsa', en: 'Phone credit' } },
  { code: '7210', name: { id: 'Laundry', en: 'Laundry' } },
  { code: '7230', name: { id: 'Salon atau pangkas rambut', en: 'Salon or barber' } },
  { code: '7338', name: { id: 'Fotokopi dan percetakan', en: 'Copying and printing' } },
  { code: '7538', name: { id: 'Bengkel', en: 'Vehicle repair' } },
  { code: '7542', name: { id: 'Cuci kendaraan', en: 'Vehicle wash' } },
  { code: '7523', name: { id: 'Parkir', en: 'Parking' } },
  { code: '7011', name: { id: 'Penginapan', en: 'Lodging' } },
  { code: '5541', name: { id: 'SPBU', en: 'Fuel station' } },
  { code: '8211', name: { id: 'Sekolah', en: 'School' } },
  { code: '8220', name: { id: 'Perguruan tinggi', en: 'College' } },
  { code: '8299', name: { id: 'Kursus atau bimbel', en: 'Courses or tutoring' } },
  { code: '8398', name: { id: 'Lembaga amal', en: 'Charity' } },
  { code: '8661', name: { id: 'Tempat ibadah', en: 'Place of worship' } },
  { code: '5999', name: { id: 'Toko lainnya', en: 'Other shop' } },
  { code: '7299', name: { id: 'Jasa lainnya', en: 'Other service' } },
];

export function isCategory(code: string): boolean {
  return categories.some((category) => category.code === code);
}

/** A code from a newer list is shown as it is. */
export function categoryName(code: string, language: Language): string {
  return categories.find((category) => category.code === code)?.name[language] ?? code;
}
