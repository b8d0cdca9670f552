import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { sql } from 'kysely';
import { rowsOf, type Write } from '../db/bulk';
import type { TransactionRow } from '../db/tables/ledger';
import { isIncome } from './transactionView';
import { balanceChange, type Transfer } from './transfersFor';

export function insertTransactions(transactions: TransactionRow[]): Write {
  return sql`
    insert into transactions (
      id, merchant_id, type, status, created_at,
      gross, fee, net, rate_basis_points,
      rrn, reference, payment_reference, payer_issuer, note, oddities,
      source_id, qr_order_id, sale_id, cashier_uid
    )
    select * from ${rowsOf(transactions)} as added (
      id uuid, "merchantId" uuid, type text, status text, "createdAt" timestamptz,
      gross bigint, fee bigint, net bigint, "rateBasisPoints" integer,
      rrn text, reference text, "paymentReference" text, "payerIssuer" text, note text, oddities text[],
      "sourceId" uuid, "qrOrderId" uuid, "saleId" uuid, "cashierUid" uuid
    )`;
}

/** The transfers and the balances that follow from them. Both start from the old balance, so write them together. */
export function moveMoney(transfers: Transfer[], now: Date): Write[] {
  const changes = new Map<string, number>();
  const rows = transfers.map((transfer) => {
    const changeSoFar = (changes.get(transfer.merchantId) ?? 0) + balanceChange(transfer);
    changes.set(transfer.merchantId, changeSoFar);
    return { ...transfer, changeSoFar };
  });

  const insertTransfers = sql`
    insert into transfers (merchant_id, transaction_id, from_account, to_account, amount, balance_after, created_at)
    select
      "merchantId", "transactionId", "fromAccount", "toAccount", amount,
      (select balance + "changeSoFar" from merchants where id = "merchantId"),
      (select greatest(balance_changed_at, ${now}) from merchants where id = "merchantId")
    from ${rowsOf(rows)} as added (
      "merchantId" uuid, "transactionId" uuid, "fromAccount" text, "toAccount" text, amount bigint, "changeSoFar" bigint
    )`;
  // Each `select` hides its list's length from PostgreSQL, which would otherwise plan the whole write afresh each time.
  const updateBalances = sql`
    update merchants
    set balance = balance + change, balance_changed_at = greatest(balance_changed_at, ${now})
    from unnest((select ${[...changes.keys()]}::uuid[]), (select ${[...changes.values()]}::bigint[]))
      as changes (merchant_id, change)
    where id = merchant_id`;

  const writes = [insertTransfers, updateBalances];
  const moneyOut = transfers.filter(({ transactionType }) => !isIncome(transactionType));
  return moneyOut.length > 0 ? [...writes, addToDailyMoneyOut(moneyOut, now)] : writes;
}

function addToDailyMoneyOut(transfers: Transfer[], now: Date): Write {
  const rows = transfers.map((transfer) => ({ ...transfer, change: balanceChange(transfer) }));
  return sql`
    insert into daily_money_out as sums (merchant_id, day, type, taken, returned)
    select
      "merchantId",
      (select greatest(balance_changed_at, ${now}) at time zone 'Asia/Jakarta' from merchants where id = "merchantId")::date,
      "transactionType", sum(greatest(-change, 0)), sum(greatest(change, 0))
    from ${rowsOf(rows)} as moved ("merchantId" uuid, "transactionType" text, change bigint)
    group by "merchantId", "transactionType"
    on conflict (merchant_id, day, type) do update set
      taken = sums.taken + excluded.taken,
      returned = sums.returned + excluded.returned`;
}

export function addToDailyTotals(transactions: TransactionRow[]): Write {
  const rows = transactions
    .filter((transaction) => transaction.status === 'success')
    .map(({ merchantId, createdAt, type, gross, fee }) => ({
      merchantId,
      day: jakartaDay(createdAt),
      type,
      gross,
      fee,
    }));
  return sql`
    insert into daily_totals as totals (merchant_id, day, type, count, gross, fee, net)
    select "merchantId", day, type, count(*), sum(gross), sum(fee), sum(gross - fee)
    from ${rowsOf(rows)} as added ("merchantId" uuid, day date, type text, gross bigint, fee bigint)
    group by "merchantId", day, type
    on conflict (merchant_id, day, type) do update set
      count = totals.count + excluded.count,
      gross = totals.gross + excluded.gross,
      fee = totals.fee + excluded.fee,
      net = totals.net + excluded.net`;
}

export function takeFromDailyTotals({ merchantId, createdAt, type, gross, fee, net }: TransactionRow): Write {
  return sql`
    update daily_totals set count = count - 1, gross = gross - ${gross}, fee = fee - ${fee}, net = net - ${net}
    where merchant_id = ${merchantId} and day = ${jakartaDay(createdAt)} and type = ${type}`;
}
