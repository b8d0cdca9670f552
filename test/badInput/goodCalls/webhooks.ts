import { randomDigits, randomNmid } from '../../../dev/fakes/randomIds';
import { readOrder } from '../../../server/src/features/qr-orders/orders';
import type { GoodCalls, Scene } from '../scene';
import { toJson } from '../send';
import { buyPendingTopup } from './moneyOut';

/** Each body is signed after it is spoiled. A provider is told 200 for much that changes nothing, hence `hasWorked`. */
export const webhookCalls: GoodCalls = {
  'POST /v1.0/qr/qr-mpm-notify, for a sticker'(scene) {
    const additionalInfo = { nmid: scene.shop.nmid, rrn: randomDigits(12), issuer: 'DANA' };
    return snapNotice(scene, { additionalInfo });
  },
  async 'POST /v1.0/qr/qr-mpm-notify, for an order'(scene) {
    const { id } = await scene.shop.createOrder(25_000);
    const notice = snapNotice(scene, {
      originalPartnerReferenceNo: (await readOrder(scene.world.db, id)).reference,
      merchantId: scene.shop.acquirerMerchantId,
      additionalInfo: { qris: { issuerName: 'GoPay' } },
    });
    return { ...notice, hasWorked: async () => (await scene.shop.order(id)).status === 'paid' };
  },
  'POST /v1.0/qr/qr-mpm-notify, for an unknown shop'(scene) {
    const notice = snapNotice(scene, { additionalInfo: { nmid: randomNmid(), issuer: 'DANA' } });
    const isItsCase = ({ subject }) => subject === notice.body.originalReferenceNo;
    return { ...notice, hasWorked: async () => (await scene.world.cases()).some(isItsCase) };
  },
  'POST /v1.0/qr/qr-mpm-notify, its signature'(scene) {
    return withOnlyHeaders(snapNotice(scene, { additionalInfo: { nmid: scene.shop.nmid } }));
  },
  "POST /v1.0/qr/qr-mpm-notify, in the stand-in's form"(scene) {
    const { world, shop } = scene;
    const body = shop.notice({ orderRef: 'QO-7F3A' });
    return {
      by: (notice) => world.gateway.signNotice(notice ?? null),
      body,
      hasWorked: () => isCredited(scene, body.rrn),
    };
  },

  'POST /biller/reports, of a success': (scene) => digiflazzReport(scene, 'success'),
  'POST /biller/reports, of a failure': (scene) => digiflazzReport(scene, 'failed'),
  async 'POST /biller/reports, of a failure after a success'(scene) {
    const topup = await scene.reseller.buy({ repeat: true });
    const hasWorked = async () => (await scene.world.cases()).some(({ subject }) => subject === topup.id);
    return { ...signedReport(scene, topup, 'failed'), hasWorked };
  },
  'POST /biller/reports, its signature': async (scene) => withOnlyHeaders(await digiflazzReport(scene, 'success')),
};

const VERDICTS = {
  success: { status: 'Sukses', rc: '00', message: 'Transaksi Sukses', sn: '0412345678' },
  failed: { status: 'Gagal', rc: '02', message: 'Transaksi Gagal' },
};

function snapNotice(scene: Scene, fields: object) {
  const reference = `A${randomDigits(19)}`;
  const paid = {
    originalReferenceNo: reference,
    latestTransactionStatus: '00',
    amount: { value: '25000.00', currency: 'IDR' },
    paidTime: scene.world.clock.now().toISOString(),
  };
  return {
    http: scene.realHttp,
    by: (notice) => scene.snap.signNotice(toJson(notice)),
    body: { ...paid, ...fields },
    hasWorked: () => isCredited(scene, reference),
  };
}

async function isCredited({ shop }: Scene, reference: string) {
  return (await shop.transactions()).some(({ paymentReference }) => paymentReference === reference);
}

async function digiflazzReport(scene: Scene, ending: string) {
  const topup = await buyPendingTopup(scene);
  const hasWorked = async () => (await scene.reseller.topup(topup.id)).status === ending;
  return { ...signedReport(scene, topup, ending), hasWorked };
}

function signedReport({ realHttp, digiflazz }: Scene, { reference }, ending: string) {
  return {
    http: realHttp,
    by: (report) => digiflazz.signReport(toJson(report)),
    headers: { 'content-type': 'application/json', 'user-agent': 'Digiflazz-Hookshot' },
    body: { data: { ref_id: reference, ...VERDICTS[ending] } },
  };
}

/** Signs the body once, so that the signature itself is what gets spoiled. */
function withOnlyHeaders({ by, body, ...call }) {
  const signed = by(body);
  return { ...call, by: () => signed, headers: { ...call.headers, ...signed.headers } };
}
