import { QRIS_TYPES, type Transaction, type TransactionDetail } from '@qris/core/api/transactions';
import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { referenceOf } from '@qris/core/rules/reference';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercent } from '../../i18n/formatPercent';
import { useLanguage } from '../../i18n/useLanguage';
import { Fact } from '../../ui/Fact';

type Props = { transaction: Transaction; cashier: TransactionDetail['cashier'] | undefined };

export function TransactionFacts({ transaction, cashier }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { createdAt, payerIssuer, rrn, note } = transaction;
  const reference = referenceOf(transaction);

  return (
    <>
      <FeeAndNet transaction={transaction} />
      <View>
        <Fact label={t('receipt.time')} value={formatDayAndTime(createdAt, language)} />
        {payerIssuer !== null && <Fact label={t('receipt.paidWith')} value={payerIssuer} />}
        {reference ? <Fact label={t(rrn === null ? 'receipt.reference' : 'history.rrn')} value={reference} /> : null}
        {cashier && <Fact label={t('history.cashier')} value={cashier.name ?? t(`settings.role.${cashier.role}`)} />}
        {note !== null && <Fact label={t('receipt.note')} value={note} />}
      </View>
    </>
  );
}

/** Only a QRIS payment has a fee, and only the owner is told of it. */
function FeeAndNet({ transaction }: { transaction: Transaction }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { type, gross, fee, net, rateBasisPoints } = transaction;
  if (!QRIS_TYPES.includes(type) || fee === undefined || net === undefined || rateBasisPoints === undefined)
    return null;

  const feeLabel =
    fee === 0 ? t('history.fee') : t('history.feeAt', { rate: formatPercent(rateBasisPoints, language) });
  return (
    <View>
      <Fact label={t('history.gross')} value={formatRupiah(gross)} />
      <Fact label={feeLabel} value={formatRupiah(fee)} />
      <Fact label={t('history.net')} value={formatRupiah(net)} />
    </View>
  );
}
