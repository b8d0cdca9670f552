import { listTopupsRoute, type Topup } from '@qris/core/api/topups';
import { takesPhoneNumber, type TopupCategory } from '@qris/core/rules/customerNumber';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedList } from '../../api/usePagedList';
import { ChipRow } from '../../ui/ChipRow';
import type { Choice } from '../../ui/RadioList';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { numberText } from './numberText';

const RECENT_CUSTOMERS = 8;

type Props = { category: TopupCategory; onChoose: (customerNumber: string) => void };

export function RecentCustomers({ category, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const customers = customersOf(usePagedList(listTopupsRoute).data ?? [], category);
  if (customers.length === 0) return null;

  return (
    <>
      <Text variant="caption" color="muted" style={styles.title}>
        {t('buyTopup.recent')}
      </Text>
      <ChipRow choices={customers} value="" onChange={onChoose} />
    </>
  );
}

function customersOf(topups: Topup[], category: TopupCategory): Choice[] {
  const ofThisKind = topups.filter((topup) =>
    takesPhoneNumber(category) ? takesPhoneNumber(topup.category) : topup.category === category,
  );
  // A failed one may well have had a wrong number.
  const served = ofThisKind.filter((topup) => topup.status !== 'failed');
  const names = new Map(served.map((topup) => [numberText(category, topup.customerNumber), topup.customerName]));
  return [...names]
    .slice(0, RECENT_CUSTOMERS)
    .map(([value, name]) => ({ value, label: name === null ? value : `${name} · ${value}` }));
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.margin, paddingTop: space.xs },
});
