import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

export function HistoryButton({ screen }: { screen: 'TopupHistory' | 'Withdrawals' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="plain"
      maxTextScale={1.25}
      label={t('buyTopup.history')}
      onPress={() => navigation.navigate(screen)}
    />
  );
}
