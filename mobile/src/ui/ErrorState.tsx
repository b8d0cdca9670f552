import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './useSinglePress';

export function ErrorState({ message, onRetry }: { message: string; onRetry: PressHandler }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.notLoaded')}
      message={message}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
