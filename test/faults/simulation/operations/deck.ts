import type { Run } from '../Run';
import { cancelCode, checkCode, makeCode } from './codes';
import { checkTopup, settleAtProvider, takeBackTopup } from './endings';
import { askForInvoiceCode, deactivateInvoice, extendInvoice, makeInvoice } from './invoices';
import { buyTopup, payBill, refundPayment, resetPin, voidCashSale, withdraw } from './moneyOut';
import {
  payCodeToNeighbour,
  payUnderTwoReferences,
  payUnderUsedReference,
  payUnknownMerchant,
  payWithUnreadableNotice,
} from './oddPayments';
import {
  changePricing,
  closePaymentCase,
  creditPaymentCase,
  refundAsOperator,
  restoreShop,
  settleAsOperator,
  suspendShop,
} from './operator';
import { checkPayment, payCode, paySticker, sendNoticesInRush, sendOldNotice } from './payments';
import { sellByQris, sellForCash, sellForStickerPayment, syncOfflineSale } from './sales';
import { sendOldRequest } from './sendOldRequest';
import { closeShift, openShift } from './shifts';
import { passADay, passAnHour, reconcile } from './time';

/** Acts on the server and on the model alike. It gives false if there was nothing to act on, and then isn't counted. */
type Operation = (run: Run) => unknown;

/** How many cards each operation has in a deck. */
export const CARDS = new Map<Operation, number>([
  [paySticker, 130],
  [payCode, 50],
  [sendOldNotice, 90],
  [sendNoticesInRush, 8],
  [checkPayment, 6],
  [payUnknownMerchant, 3],
  [payCodeToNeighbour, 4],
  [payUnderUsedReference, 3],
  [payWithUnreadableNotice, 4],
  [payUnderTwoReferences, 1],

  [makeCode, 15],
  [cancelCode, 8],
  [checkCode, 12],

  [sellForCash, 22],
  [syncOfflineSale, 8],
  [sellByQris, 24],
  [sellForStickerPayment, 14],
  [openShift, 5],
  [closeShift, 7],

  [makeInvoice, 14],
  [askForInvoiceCode, 32],
  [extendInvoice, 14],
  [deactivateInvoice, 4],

  [withdraw, 11],
  [buyTopup, 12],
  [payBill, 5],
  [refundPayment, 10],
  [voidCashSale, 3],
  [resetPin, 1],
  [settleAtProvider, 3],
  [takeBackTopup, 2],
  [checkTopup, 6],
  [sendOldRequest, 50],

  [suspendShop, 2],
  [restoreShop, 20], // Many, so that a suspension is short.
  [changePricing, 4],
  [creditPaymentCase, 13],
  [closePaymentCase, 4],
  [settleAsOperator, 10],
  [refundAsOperator, 6],

  [passAnHour, 3],
  [passADay, 2],
  [reconcile, 1],
]);

/** The first deck is a small one, so that even a short run tries every operation. */
const MOST_CARDS_IN_FIRST_DECK = 6;

/** Deals one shuffled deck after another. */
export function* deal(run: Run) {
  yield* dealDeck(run, MOST_CARDS_IN_FIRST_DECK);
  while (true) yield* dealDeck(run, Infinity);
}

function* dealDeck(run: Run, mostCards: number) {
  const deck = [...CARDS].flatMap(([operation, cards]) => Array<Operation>(Math.min(cards, mostCards)).fill(operation));
  while (deck.length > 0) yield* deck.splice(run.between(0, deck.length - 1), 1);
}
