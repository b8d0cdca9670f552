import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../session/useMember';
import { EmptyState } from '../../ui/EmptyState';

export function NoProducts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMember();
  const add = { label: t('products.add'), onPress: () => navigation.navigate('Product') };
  return (
    <EmptyState
      icon={Package}
      title={t('products.emptyTitle')}
      message={t(`products.emptyMessage.${role}`)}
      action={role === 'owner' ? add : undefined}
    />
  );
}
