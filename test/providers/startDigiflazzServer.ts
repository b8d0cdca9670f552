import Fastify from 'fastify';
import { createHash, createHmac } from 'node:crypto';
import { z } from 'zod';

const USERNAME = 'buyer';
const API_KEY = 'a-key-for-tests';
const WEBHOOK_SECRET = 'a webhook secret for tests';

const ON_SALE = { buyer_product_status: true, seller_product_status: true };
const BILL_ROW = {
  ...ON_SALE,
  buyer_sku_code: 'pln',
  product_name: 'PLN Pascabayar',
  category: 'Pascabayar',
  brand: 'PLN',
};
const BILL = {
  customer_name: 'PELANGGAN CONTOH',
  periode: '202503',
  admin: 2_500,
  price: 101_000,
  selling_price: 102_500,
};
const SUCCESS = { status: 'Sukses', rc: '00', message: 'Transaksi Sukses' };
const DELIVERED = { ...SUCCESS, sn: '0412345678' };

export const DATA10_ROW = {
  ...ON_SALE,
  buyer_sku_code: 'DATA10',
  product_name: 'Telkomsel 1,5 GB 3 Hari',
  category: 'Data',
  brand: 'TELKOMSEL',
  price: 10_200,
  unlimited_stock: true,
  stock: 0,
  start_cut_off: '00:00',
  end_cut_off: '00:00',
};

const requestSchema = z.looseObject({ username: z.literal(USERNAME), sign: z.string() });
const transactionSchema = z.object({
  commands: z.enum(['inq-pasca', 'pay-pasca', 'status-pasca']).optional(),
  ref_id: z.string(),
  buyer_sku_code: z.string(),
  customer_no: z.string(),
  max_price: z.int().optional(),
});

const failure = (rc: string, message: string) => ({ status: 'Gagal', rc, message });

/** Speaks Digiflazz's buyer API. It sells DATA10 and one bill, and a purchase succeeds at once. */
export async function startDigiflazzServer(server = Fastify({ forceCloseConnections: true })) {
  const prepaidRows: object[] = [DATA10_ROW];
  const priceListReadings: unknown[] = [];
  const lookedUp = new Set<string>();
  const purchases = new Set<string>();
  const plannedAnswers: unknown[] = [];

  function route(
    path: string,
    signedOf: (body: Record<string, unknown>) => unknown,
    answer: (body: Record<string, unknown>) => unknown,
  ) {
    server.post(`/v1${path}`, (request, reply) => {
      const body = requestSchema.parse(request.body);
      const sign = createHash('md5')
        .update(`${USERNAME}${API_KEY}${String(signedOf(body))}`)
        .digest('hex');
      if (body.sign !== sign) return reply.status(400).send({ data: failure('41', 'Signature Anda salah') });
      return { data: plannedAnswers.shift() ?? answer(body) };
    });
  }

  function listPrices({ cmd }: Record<string, unknown>) {
    priceListReadings.push(cmd);
    return cmd === 'pasca' ? [BILL_ROW] : prepaidRows;
  }

  function transact(body: unknown) {
    const { commands, ref_id: reference, max_price: maxPrice = Infinity } = transactionSchema.parse(body);
    if (purchases.has(reference)) return DELIVERED;
    if (commands === 'inq-pasca') lookedUp.add(reference);
    if (commands !== undefined && !lookedUp.has(reference)) return failure('50', 'Transaksi Tidak Ditemukan');
    if (commands === 'inq-pasca' || commands === 'status-pasca') return { ...SUCCESS, ...BILL };
    if (maxPrice < DATA10_ROW.price) return failure('69', 'Harga seller lebih besar dari ketentuan harga Buyer');
    purchases.add(reference);
    return DELIVERED;
  }

  route('/price-list', () => 'pricelist', listPrices);
  route('/transaction', (body) => body.ref_id, transact);
  route(
    '/inquiry-pln',
    (body) => body.customer_no,
    () => ({ ...SUCCESS, name: 'PELANGGAN CONTOH', segment_power: 'R1 /000001300' }),
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    env: {
      DIGIFLAZZ_URL: `${url}/v1`,
      DIGIFLAZZ_USERNAME: USERNAME,
      DIGIFLAZZ_API_KEY: API_KEY,
      DIGIFLAZZ_WEBHOOK_SECRET: WEBHOOK_SECRET,
    },
    prepaidRows,
    priceListReadings,
    /** Their references. */
    purchases,
    /** The next well-signed call gets this as its `data`, and does nothing. */
    answerNext: (data: unknown) => plannedAnswers.push(data),
    /** Takes a report's fields, or any bytes. */
    signReport(report: object) {
      const body = Buffer.isBuffer(report) ? report : Buffer.from(JSON.stringify(report));
      return {
        headers: { 'x-hub-signature': `sha1=${createHmac('sha1', WEBHOOK_SECRET).update(body).digest('hex')}` },
        body,
      };
    },
    stop: () => server.close(),
  };
}
