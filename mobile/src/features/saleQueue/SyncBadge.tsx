import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueuedSale } from '../../offline/queuedSales';
import { Badge } from '../../ui/Badge';

export function SyncBadge({ status = 'synced' }: { status?: QueuedSale['status'] }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'synced') return null;
  return <Badge tone={status === 'waiting' ? 'waiting' : 'failed'} label={t(`saleQueue.status.${status}`)} />;
}
