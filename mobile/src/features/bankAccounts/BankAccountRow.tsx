import { deleteBankAccountRoute, listBankAccountsRoute, type BankAccount } from '@qris/core/api/bankAccounts';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../api/ApiContext';
import { useRefetch } from '../../api/useRefetch';
import { useDevice } from '../../device/DeviceContext';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { PinPrompt } from '../pin/PinPrompt';
import { accountText } from './accountText';

export function BankAccountRow({ account }: { account: BankAccount }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const api = useApi();
  const { toast } = useDevice();
  const refetchAccounts = useRefetch(listBankAccountsRoute);
  const [isAsking, setIsAsking] = useState(false);
  const name = accountText(account);

  async function remove(pin: string): Promise<void> {
    await api.call(deleteBankAccountRoute, { params: { id: account.id }, body: { pin } });
    setIsAsking(false);
    toast(t('bankAccounts.deleted'));
    await refetchAccounts();
  }

  return (
    <View style={[styles.row, { borderColor: colors.line }]}>
      <View accessible style={styles.details}>
        <Text variant="heading">{name}</Text>
        <Text color="muted">{account.accountName}</Text>
        <Standing account={account} />
      </View>
      <IconButton icon={Trash} label={t('bankAccounts.delete', { name })} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <PinPrompt
          message={t('bankAccounts.pinToDelete', { name })}
          onPin={remove}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

function Standing({ account: { verified, rejectionReason } }: { account: BankAccount }): ReactElement {
  const { t } = useTranslation();
  if (verified) return <Badge tone="paid" label={t('bankAccounts.verified')} />;
  if (rejectionReason === null) return <Badge tone="waiting" label={t('bankAccounts.underReview')} />;
  return (
    <>
      <Badge tone="failed" label={t('bankAccounts.rejected')} />
      <Text variant="caption" color="failed">
        {rejectionReason}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  details: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});
