import { getBestSellersRoute } from '@qris/core/api/reports';
import type { TransactionFilter } from '@qris/core/api/transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../api/errorText';
import { useRouteQuery } from '../../api/useRouteQuery';
import { Amount } from '../../ui/Amount';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function BestSellers({ filter }: { filter: TransactionFilter }): ReactElement | null {
  const { t } = useTranslation();
  const query = useRouteQuery(getBestSellersRoute, { query: filter });
  const products = query.data?.items ?? [];
  if (products.length === 0 && !query.isLoadingError) return null;

  return (
    <Section title={t('reports.bestSellers')}>
      <Text variant="caption" color="muted">
        {query.isLoadingError ? errorText(t, query.error) : t('reports.beforeDiscounts')}
      </Text>
      {products.map(({ productId, name, quantity, gross }) => (
        <ListRow
          key={productId}
          title={name}
          subtitle={t('reports.sold', { quantity })}
          trailing={<Amount size="row" value={gross} />}
        />
      ))}
    </Section>
  );
}
