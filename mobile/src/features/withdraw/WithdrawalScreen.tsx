import { getWithdrawalRoute } from '@qris/core/api/withdrawals';
import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { withdrawalDebit } from '@qris/core/rules/withdrawal';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LastUpdated } from '../../api/LastUpdated';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useRouteQuery } from '../../api/useRouteQuery';
import { inFours } from '../../i18n/inFours';
import { useLanguage } from '../../i18n/useLanguage';
import type { StackParams } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Outcome } from '../../ui/Outcome';
import { Screen } from '../../ui/Screen';
import { accountText } from '../bankAccounts/accountText';
import { useMarkSeen } from './unseenWithdrawal';
import { withdrawalTones } from './withdrawalTones';

export function WithdrawalScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'Withdrawal'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useRouteQuery(getWithdrawalRoute, { params: { id: route.params.id } });
  useMarkSeen(query.data?.id);
  if (query.data === undefined) return <UnloadedScreen query={query} />;

  const { status, amount, fee, net, failReason, accountName, reference, createdAt } = query.data;
  return (
    <Screen footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <LastUpdated query={query} />
      {route.params.isRecovered && <Banner tone="waiting" message={t('withdraw.recovered')} />}
      <Outcome
        tone={withdrawalTones[status]}
        title={t(`withdraw.status.${status}`)}
        amount={net}
        message={t(`withdraw.explained.${status}`)}
      />
      {failReason !== null && <Banner tone="failed" message={failReason} />}
      <View>
        <Fact label={t('withdraw.account')} value={accountText(query.data)} />
        <Fact label={t('withdraw.accountName')} value={accountName} />
        <Fact label={t('receipt.fee')} value={formatRupiah(fee)} />
        <Fact
          label={t(status === 'failed' ? 'withdraw.refund' : 'withdraw.debit')}
          value={formatRupiah(withdrawalDebit(amount, fee))}
        />
        <Fact label={t('receipt.time')} value={formatDayAndTime(createdAt, language)} />
        <Fact label={t('receipt.reference')} value={inFours(reference)} />
      </View>
    </Screen>
  );
}
