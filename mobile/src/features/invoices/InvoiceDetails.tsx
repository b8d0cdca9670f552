import type { Invoice } from '@qris/core/api/invoices';
import { lineTotal } from '@qris/core/rules/cart';
import { formatDay } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimeText } from '../../api/useTimeText';
import { useLanguage } from '../../i18n/useLanguage';
import { Amount } from '../../ui/Amount';
import { Fact } from '../../ui/Fact';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

type Props = { invoice: Invoice; lastPaidAt: string | undefined };

export function InvoiceDetails({ invoice, lastPaidAt }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Terms invoice={invoice} lastPaidAt={lastPaidAt} />
      {invoice.link !== null && (
        <Section title={t('invoices.link')}>
          <Text color="muted" selectable>
            {invoice.link}
          </Text>
        </Section>
      )}
      <Section title={t('invoices.items')}>
        {invoice.lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.desc}
            subtitle={`${line.qty} × ${formatRupiah(line.price)}`}
            trailing={<Amount size="row" value={lineTotal(line)} />}
          />
        ))}
      </Section>
    </>
  );
}

function Terms({ invoice, lastPaidAt }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const timeText = useTimeText();
  const { type, status, recurrence, dueDate, usesCount, maxUses, customerName, customerContact } = invoice;
  const recurs = recurrence !== 'none';
  const dueLabel = recurs ? t('invoices.facts.periodDue', { period: usesCount + 1 }) : t('invoices.facts.dueDate');
  const uses = maxUses === null ? String(usesCount) : t('invoices.facts.usesOf', { uses: usesCount, maxUses });

  return (
    <View>
      {lastPaidAt !== undefined && <Fact label={t('invoices.facts.lastPaid')} value={timeText(lastPaidAt)} />}
      {customerName ? <Fact label={t('invoices.facts.customer')} value={customerName} /> : null}
      {customerContact ? <Fact label={t('invoices.facts.contact')} value={customerContact} /> : null}
      <Fact label={t('invoices.facts.type')} value={t(`invoices.type.${type}`)} />
      {recurs && <Fact label={t('invoices.facts.repeats')} value={t(`invoices.recurrence.${recurrence}`)} />}
      {dueDate !== null && status !== 'inactive' && <Fact label={dueLabel} value={formatDay(dueDate, language)} />}
      {type === 'reusable' && <Fact label={t('invoices.facts.uses')} value={uses} />}
      {invoice.mailStatus === 'queued' && (
        <Text variant="caption" color="muted">
          {t('invoices.mailed')}
        </Text>
      )}
    </View>
  );
}
