import type { SaleRequest } from '@qris/core/api/sales';
import { chargeProblem, totalOf } from '@qris/core/rules/cart';
import type { Commit } from '../../db/database';
import type { SaleRow } from '../../db/tables/sales';
import { isRetry } from '../../isRetry';
import { Refusal } from '../../Refusal';
import type { Member } from '../../sessions/sessions';
import { requireCashier } from '../staff/requireCashier';
import { findSale } from './getSale';

type Content = Pick<
  SaleRow,
  'id' | 'merchantId' | 'items' | 'discount' | 'method' | 'tendered' | 'paymentId' | 'replacesSaleId'
>;

export async function isSaleRetry(commit: Commit, member: Member, request: SaleRequest): Promise<boolean> {
  return isRetry(await findSale(commit, request.id), contentOf(member, request));
}

/** Stores a sale as unpaid. The commit must hold the merchant's lock. */
export async function insertSale(
  commit: Commit,
  member: Member,
  request: SaleRequest,
  createdAt: Date,
): Promise<SaleRow> {
  const problem = chargeProblem(request);
  if (problem) throw new Refusal(problem);

  const content = contentOf(member, request);
  const cashierUid = await requireCashier(commit, member, request.cashierUid ?? member.uid);
  const cartId = await findCartId(commit, content);

  return commit
    .insertInto('sales')
    .values({
      ...content,
      items: JSON.stringify(content.items),
      total: totalOf(content),
      cartId,
      cashierUid,
      createdAt,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('id_reused'));
}

/** What makes two requests the same sale. Its time and who sends it may differ from one try to the next. */
function contentOf({ merchantId }: Member, request: SaleRequest): Content {
  const { id, discount, method, tendered = null, paymentId = null, replacesSaleId = null } = request;
  const items = request.items.map((item) => ({ ...item, productId: item.productId ?? null }));
  const means = method === 'cash' ? { tendered, paymentId: null } : { tendered: null, paymentId };
  return { id, merchantId, items, discount, method, ...means, replacesSaleId };
}

/** A replaced sale may be unknown because its request is still on the way. It will join the cart by its own id. */
async function findCartId(commit: Commit, { id, merchantId, replacesSaleId }: Content): Promise<string> {
  if (!replacesSaleId) return id;
  const replaced = await findSale(commit, replacesSaleId);
  return replaced?.merchantId === merchantId ? replaced.cartId : replacesSaleId;
}
