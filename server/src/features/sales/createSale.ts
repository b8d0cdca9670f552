import type { Sale, SaleRequest } from '@qris/core/api/sales';
import { Refusal } from '../../Refusal';
import type { Services } from '../../services';
import type { Member } from '../../sessions/sessions';
import { getSale } from './getSale';
import { sellByQris } from './sellByQris';
import { sellForCash } from './sellForCash';
import { sellForStickerPayment } from './sellForStickerPayment';

export async function createSale(services: Services, member: Member, request: SaleRequest): Promise<Sale> {
  if (request.method === 'cash') await sellForCash(services, member, request);
  else if (request.paymentId) await sellForStickerPayment(services, member, request, request.paymentId);
  else await sellByQris(services, member, request);

  const sale = await getSale(services, member, request.id);
  const refusalMessage = sale.qrOrder?.refusalMessage ?? null;
  if (refusalMessage !== null) throw new Refusal('provider_refused', { message: refusalMessage });
  return sale;
}
