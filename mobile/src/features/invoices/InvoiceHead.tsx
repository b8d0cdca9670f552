import type { Invoice } from '@qris/core/api/invoices';
import { formatDay } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Amount } from '../../ui/Amount';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { InvoiceBadge } from './InvoiceBadge';

export function InvoiceHead({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const needsSharing = invoice.status === 'open' && invoice.mailStatus === 'over_limit';
  return (
    <>
      <View>
        <View style={styles.number}>
          <Text color="muted">{invoice.number}</Text>
          <InvoiceBadge invoice={invoice} />
        </View>
        <Amount size="hero" value={invoice.total} />
        <Text variant="heading">{invoice.title}</Text>
      </View>
      <Notice invoice={invoice} />
      {needsSharing && <Banner tone="waiting" message={t('invoices.mailOverLimit')} />}
    </>
  );
}

function Notice({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status, dueDate, recurrence, periodsBehind, total } = invoice;

  if (status !== 'open' && status !== 'paid') return <Banner tone="neutral" message={t(`invoices.notice.${status}`)} />;
  if (periodsBehind === 0 || dueDate === null) return null;

  const day = formatDay(dueDate, language);
  const message =
    recurrence === 'none'
      ? t('invoices.notice.overdue', { day })
      : t('invoices.notice.behind', { day, count: periodsBehind, owed: formatRupiah(periodsBehind * total) });
  return <Banner tone="failed" message={message} />;
}

const styles = StyleSheet.create({
  number: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
