import type { Role } from '@qris/core/api/auth';
import { INCOME_TYPES, TRANSACTION_TYPES, type Transaction, type TransactionType } from '@qris/core/api/transactions';
import type { TransactionRow } from '../db/tables/ledger';

export function typesSeenBy(role: Role): readonly TransactionType[] {
  return role === 'owner' ? TRANSACTION_TYPES : INCOME_TYPES;
}

export function toTransaction(row: TransactionRow, role: Role): Transaction {
  const transaction = {
    id: row.id,
    merchantId: row.merchantId,
    type: row.type,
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
  return asSeenBy(role, transaction);
}

/** A cashier sees what the customer paid, and not what the shop keeps. */
export function asSeenBy(role: Role, transaction: Transaction): Transaction {
  if (role === 'owner') return transaction;
  return { ...transaction, fee: undefined, net: undefined, rateBasisPoints: undefined };
}
