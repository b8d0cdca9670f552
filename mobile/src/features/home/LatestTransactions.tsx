import type { Transaction } from '@qris/core/api/transactions';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { TransactionRow } from '../transactions/TransactionRow';
import { useOpenTransaction } from '../transactions/useOpenTransaction';

export function LatestTransactions({ transactions }: { transactions: Transaction[] }): ReactElement {
  const { t } = useTranslation();
  const open = useOpenTransaction();

  if (transactions.length === 0) {
    return <EmptyState icon={ReceiptText} title={t('home.emptyTitle')} message={t('home.emptyMessage')} />;
  }
  return (
    <Section title={t('home.latest')}>
      {transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} onPress={() => open(transaction)} />
      ))}
    </Section>
  );
}
