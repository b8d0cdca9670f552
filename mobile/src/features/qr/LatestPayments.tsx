import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../api/useHome';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useOpenReceipt } from '../receipt/useOpenReceipt';
import { TransactionRow } from '../transactions/TransactionRow';

/** A toast is brief, so these stay under the code for a merchant who was looking away. */
export function LatestPayments(): ReactElement | null {
  const { t } = useTranslation();
  const openReceipt = useOpenReceipt();
  const payments = useHome().data?.latestPayments;
  if (payments === undefined) return null;

  return (
    <Section title={t('qr.latestPayments')}>
      {payments.length === 0 && <Text color="muted">{t('qr.noPayments')}</Text>}
      {payments.map((payment) => (
        <TransactionRow key={payment.id} transaction={payment} onPress={() => openReceipt(payment)} />
      ))}
    </Section>
  );
}
