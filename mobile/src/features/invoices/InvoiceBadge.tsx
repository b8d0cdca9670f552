import type { Invoice } from '@qris/core/api/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/theme';

const tones: Record<Invoice['status'], Tone> = {
  draft: 'neutral',
  open: 'waiting',
  paid: 'paid',
  inactive: 'neutral',
  expired: 'failed',
};

export function InvoiceBadge({ invoice: { status, periodsBehind } }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  if (periodsBehind > 0) return <Badge tone="failed" label={t('invoices.overdue')} />;
  return <Badge tone={tones[status]} label={t(`invoices.status.${status}`)} />;
}
