import { getStaffRoute, withdrawInvitationRoute, type Invitation } from '@qris/core/api/staff';
import { formatPhone } from '@qris/core/rules/phone';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../api/ApiContext';
import { ConfirmCall } from '../../api/ConfirmCall';
import { useRefetch } from '../../api/useRefetch';
import { useDevice } from '../../device/DeviceContext';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { shareText } = useDevice();
  const refetchStaff = useRefetch(getStaffRoute);
  const [isAsking, setIsAsking] = useState(false);
  const { id, name, status } = invitation;
  const phone = formatPhone(invitation.phone);

  async function withdraw(): Promise<void> {
    await api.call(withdrawInvitationRoute, { params: { id } });
    await refetchStaff();
  }

  const buttons = (
    <View style={styles.buttons}>
      {status === 'open' && (
        <IconButton
          icon={Share2}
          label={t('staff.share', { name })}
          onPress={() => shareText(t('staff.shareText', { name, phone }))}
        />
      )}
      <IconButton icon={Trash} label={t('staff.withdraw', { name })} onPress={() => setIsAsking(true)} />
    </View>
  );

  return (
    <>
      <ListRow icon={Mail} title={name} subtitle={`${phone} · ${t(`staff.status.${status}`)}`} trailing={buttons} />
      {isAsking && (
        <ConfirmCall
          title={t('staff.withdrawTitle')}
          message={t('staff.withdrawMessage', { name })}
          confirmLabel={t('staff.withdrawConfirm')}
          call={withdraw}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
