import { signOutOthersRoute } from '@qris/core/api/auth';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { ConfirmCall } from '../../api/ConfirmCall';
import { useDevice } from '../../device/DeviceContext';
import { LinkRow } from '../../ui/LinkRow';

export function OtherPhonesRow(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { toast } = useDevice();
  const [isAsking, setIsAsking] = useState(false);

  async function signOutOthers(): Promise<void> {
    await api.call(signOutOthersRoute);
    toast(t('settings.others.done'));
  }

  return (
    <>
      <LinkRow icon={TabletSmartphone} title={t('settings.others.signOut')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmCall
          title={t('settings.others.title')}
          message={t('settings.others.message')}
          confirmLabel={t('settings.others.confirm')}
          call={signOutOthers}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
