import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../session/useSignOut';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useUnsyncedSummary } from '../saleQueue/useUnsyncedSummary';

export function SignOutButton({ variant = 'secondary' }: { variant?: 'secondary' | 'plain' }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  const unsynced = useUnsyncedSummary();
  const warning = unsynced ? `\n\n${t('saleQueue.staysOnPhone', { count: unsynced.count })}` : '';

  return (
    <>
      <Button variant={variant} icon={LogOut} label={t('settings.signOut')} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage') + warning}
        confirmLabel={t('settings.signOutConfirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={signOut}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
