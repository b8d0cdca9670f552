import type { Role } from '@qris/core/api/auth';
import { INCOME_TYPES, TRANSACTION_TYPES, type Transaction, type TransactionType } from '@qris/core/api/transactions';
import type { StoredType, TransactionRow } from '../db/tables/ledger';

export const REFUND_TYPES: readonly StoredType[] = ['refund', 'void'];

export function typesSeenBy(role: Role): readonly StoredType[] {
  return role === 'owner' ? [...TRANSACTION_TYPES, 'void'] : [...INCOME_TYPES, ...REFUND_TYPES];
}

export function shownType(type: StoredType): TransactionType {
  return type === 'void' ? 'refund' : type;
}

export function isIncome(type: StoredType): boolean {
  return INCOME_TYPES.includes(shownType(type));
}

export function toTransaction(row: TransactionRow, role: Role): Transaction {
  const transaction: Transaction = {
    id: row.id,
    merchantId: row.merchantId,
    type: shownType(row.type),
    gross: row.gross,
    fee: row.fee,
    net: row.net,
    rateBasisPoints: row.rateBasisPoints,
    rrn: row.rrn,
    reference: row.reference ?? undefined,
    payerIssuer: row.payerIssuer,
    sourceId: row.sourceId,
    saleId: row.saleId ?? undefined,
    note: row.note,
    oddities: row.oddities,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
  if (row.refundId && row.refundStatus) transaction.refund = { id: row.refundId, status: row.refundStatus };
  if (transaction.type === 'refund') transaction.refundMethod = row.type === 'void' ? 'cash' : 'qris';
  return asSeenBy(role, transaction);
}

/** A cashier sees what the customer paid, and not what the shop keeps. */
export function asSeenBy(role: Role, transaction: Transaction): Transaction {
  if (role === 'owner') return transaction;
  return { ...transaction, fee: undefined, net: undefined, rateBasisPoints: undefined };
}
