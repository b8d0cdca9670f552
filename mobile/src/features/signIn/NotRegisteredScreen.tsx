import { formatPhone } from '@qris/core/rules/phone';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/useSession';
import { useSignOut } from '../../session/useSignOut';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function NotRegisteredScreen(): ReactElement {
  const { t } = useTranslation();
  const { phone } = useSession();
  const signOut = useSignOut();

  return (
    <Screen edges={['top', 'bottom']} footer={<Button label={t('settings.signOut')} onPress={signOut} />}>
      <EmptyState
        icon={Store}
        title={t('signIn.notRegistered')}
        message={t('signIn.noShop', { phone: formatPhone(phone) })}
      />
    </Screen>
  );
}
