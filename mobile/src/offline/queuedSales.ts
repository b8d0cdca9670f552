import { refusalSchema } from '@qris/core/api/refusals';
import { z } from 'zod';
import type { Database } from '../device/Device';

// The shape alone. The server judges the limits, so a later release's stricter ones can't make a stored sale unreadable.
const cashSaleSchema = z.object({
  id: z.string(),
  items: z.array(z.object({ productId: z.string().nullish(), name: z.string(), price: z.number(), qty: z.number() })),
  discount: z.number(),
  tendered: z.number(),
  createdAt: z.string(),
  cashierUid: z.string(),
  replacesSaleId: z.string().nullish(),
});
export type CashSale = z.infer<typeof cashSaleSchema>;

const json = z.string().transform((text): unknown => JSON.parse(text));

const queuedSaleSchema = z.object({
  /** Never reused, so that the server can say "counted up to here". */
  position: z.int(),
  merchantId: z.string(),
  request: json.pipe(cashSaleSchema),
  status: z.enum(['waiting', 'refused', 'synced']),
  refusal: json.pipe(refusalSchema.nullable()),
});
export type QueuedSale = z.infer<typeof queuedSaleSchema>;

const SELECT_SALES = 'SELECT position, merchant_id AS merchantId, request, status, refusal FROM queued_sales';

/** Every shop's, oldest first. */
export async function loadQueuedSales(database: Database): Promise<QueuedSale[]> {
  return z.array(queuedSaleSchema).parse(await database.query(`${SELECT_SALES} ORDER BY position`));
}

/** Puts a sale at the end of the queue, moving it if it is there already. */
export async function appendSale(database: Database, merchantId: string, request: CashSale): Promise<QueuedSale> {
  await database.query(
    "REPLACE INTO queued_sales (id, merchant_id, request, status, refusal) VALUES (?, ?, ?, 'waiting', 'null')",
    [request.id, merchantId, JSON.stringify(request)],
  );
  const [row] = await database.query(`${SELECT_SALES} WHERE id = ?`, [request.id]);
  return queuedSaleSchema.parse(row);
}

export async function saveAnswer(database: Database, { request, status, refusal }: QueuedSale): Promise<void> {
  await database.query('UPDATE queued_sales SET status = ?, refusal = ? WHERE id = ?', [
    status,
    JSON.stringify(refusal),
    request.id,
  ]);
}

export async function deleteRefusedSale(database: Database, id: string): Promise<void> {
  await database.query("DELETE FROM queued_sales WHERE id = ? AND status = 'refused'", [id]);
}

export async function deleteSyncedSales(database: Database, { keepNewest }: { keepNewest: number }): Promise<void> {
  await database.query(
    `DELETE FROM queued_sales WHERE position IN
      (SELECT position FROM queued_sales WHERE status = 'synced' ORDER BY position DESC LIMIT -1 OFFSET ?)`,
    [keepNewest],
  );
}
