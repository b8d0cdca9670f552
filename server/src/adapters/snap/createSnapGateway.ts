import type { PaymentGateway } from '../../ports/PaymentGateway';
import type { Services } from '../../services';
import { cancelQr, createQr, queryQr, type Acquirer } from './acquiring';
import { listPayments } from './history';
import { readNotice, replyToNotice } from './notices';
import { inquireAccount, queryPayout, sendPayout, type PayoutProvider } from './payouts';
import { queryRefund, refundPayment } from './refunds';
import type { SnapSettings } from './settings';
import { SnapConnection } from './SnapConnection';

type Surroundings = Pick<Services, 'clock' | 'log'>;

/** Bank Indonesia's SNAP standard, with one provider for acquiring and one, which may be the same, for payouts. */
export function createSnapGateway(settings: SnapSettings, surroundings: Surroundings): PaymentGateway {
  const acquirer = connectAcquirer(settings, surroundings);
  const payoutProvider = connectPayoutProvider(settings, surroundings);
  return {
    createQr: (request) => createQr(acquirer, request),
    queryQr: (order) => queryQr(acquirer, order),
    cancelQr: (order) => cancelQr(acquirer, order),
    refundPayment: (refund) => refundPayment(acquirer, refund),
    queryRefund: (refund) => queryRefund(acquirer, refund),
    readNotice: (call) => readNotice(settings, call),
    replyToNotice: (notice) => replyToNotice(notice, surroundings.clock.now()),
    listPayments: (query) => listPayments(acquirer, query),

    inquireAccount: (account) => inquireAccount(payoutProvider, account),
    sendPayout: (payout) => sendPayout(payoutProvider, payout),
    secondsBeforePayoutQuery: settings.SNAP_PAYOUT_QUERY_AFTER_SECONDS,
    queryPayout: (payout) => queryPayout(payoutProvider, payout),
  };
}

function connectAcquirer(settings: SnapSettings, surroundings: Surroundings): Acquirer {
  const account = {
    url: settings.SNAP_ACQUIRER_URL,
    signedPrefix: settings.SNAP_ACQUIRER_SIGNED_PREFIX,
    partnerId: settings.SNAP_ACQUIRER_PARTNER_ID,
    channelId: settings.SNAP_ACQUIRER_CHANNEL_ID,
    privateKey: settings.SNAP_ACQUIRER_PRIVATE_KEY,
    clientId: settings.SNAP_ACQUIRER_CLIENT_ID,
    clientSecret: settings.SNAP_ACQUIRER_CLIENT_SECRET,
  };
  return {
    connection: new SnapConnection(account, surroundings),
    platformId: settings.SNAP_ACQUIRER_MERCHANT_ID,
    log: surroundings.log,
  };
}

function connectPayoutProvider(settings: SnapSettings, surroundings: Surroundings): PayoutProvider {
  const account = {
    url: settings.SNAP_PAYOUT_URL,
    signedPrefix: settings.SNAP_PAYOUT_SIGNED_PREFIX,
    partnerId: settings.SNAP_PAYOUT_PARTNER_ID,
    channelId: settings.SNAP_PAYOUT_CHANNEL_ID,
    privateKey: settings.SNAP_PAYOUT_PRIVATE_KEY,
    clientId: settings.SNAP_PAYOUT_CLIENT_ID,
    clientSecret: settings.SNAP_PAYOUT_CLIENT_SECRET,
  };
  return {
    connection: new SnapConnection(account, surroundings),
    sourceAccount: settings.SNAP_PAYOUT_SOURCE_ACCOUNT,
    sourceBank: settings.SNAP_PAYOUT_SOURCE_BANK,
    bankCodes: settings.SNAP_PAYOUT_BANK_CODES,
  };
}
