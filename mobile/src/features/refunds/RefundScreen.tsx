import { getRefundRoute } from '@qris/core/api/refunds';
import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LastUpdated } from '../../api/LastUpdated';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useLanguage } from '../../i18n/useLanguage';
import type { StackParams } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Outcome } from '../../ui/Outcome';
import { Screen } from '../../ui/Screen';
import { withdrawalTones } from '../withdraw/withdrawalTones';

const stages = { requested: 'pending', processing: 'pending', completed: 'success', failed: 'failed' } as const;

export function RefundScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'Refund'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useRouteQuery(getRefundRoute, { params: { id: route.params.id } });
  const title = t(`refunds.${query.data?.method ?? 'qris'}.name`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  if (query.data === undefined) return <UnloadedScreen query={query} />;

  const { method, status, amount, reason, failReason, transactionId, createdAt } = query.data;
  const stage = method === 'cash' ? 'voided' : stages[status];
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('history.open.receipt')}
        onPress={() => navigation.navigate('Receipt', { transactionId }, { pop: true })}
      />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen footer={footer}>
      <LastUpdated query={query} />
      <Outcome
        tone={withdrawalTones[status]}
        title={t(`refunds.stage.${stage}`)}
        amount={amount}
        message={t(`refunds.explained.${stage}`)}
      />
      {failReason !== null && <Banner tone="failed" message={failReason} />}
      <View>
        <Fact label={t('refunds.reason')} value={reason} />
        <Fact label={t('receipt.time')} value={formatDayAndTime(createdAt, language)} />
      </View>
    </Screen>
  );
}
