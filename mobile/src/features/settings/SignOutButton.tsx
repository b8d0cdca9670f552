import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../session/useSignOut';
import { useAppSelector } from '../../store/store';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { selectRefusedSales, selectWaitingSales } from '../saleQueue/selectors';

export function SignOutButton({ variant = 'secondary' }: { variant?: 'secondary' | 'plain' }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  const unsynced = useAppSelector((state) => selectWaitingSales(state).length + selectRefusedSales(state).length);
  const warning = unsynced > 0 ? `\n\n${t('saleQueue.staysOnPhone', { count: unsynced })}` : '';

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
