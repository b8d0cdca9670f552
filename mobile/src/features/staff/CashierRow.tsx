import { getStaffRoute, removeCashierRoute, type Cashier } from '@qris/core/api/staff';
import { formatPhone } from '@qris/core/rules/phone';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { ConfirmCall } from '../../api/ConfirmCall';
import { useRefetch } from '../../api/useRefetch';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';

export function CashierRow({ cashier: { uid, name, phone } }: { cashier: Cashier }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const refetchStaff = useRefetch(getStaffRoute);
  const [isAsking, setIsAsking] = useState(false);

  async function remove(): Promise<void> {
    await api.call(removeCashierRoute, { params: { id: uid } });
    await refetchStaff();
  }

  return (
    <>
      <ListRow
        icon={UserRound}
        title={name}
        subtitle={formatPhone(phone)}
        trailing={<IconButton icon={Trash} label={t('staff.remove', { name })} onPress={() => setIsAsking(true)} />}
      />
      {isAsking && (
        <ConfirmCall
          title={t('staff.removeTitle', { name })}
          message={t('staff.removeMessage')}
          confirmLabel={t('staff.removeConfirm')}
          call={remove}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
