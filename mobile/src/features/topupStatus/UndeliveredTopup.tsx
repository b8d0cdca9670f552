import { checkTopupRoute, getTopupRoute, type Topup } from '@qris/core/api/topups';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApi } from '../../api/ApiContext';
import { useAttempt } from '../../api/useAttempt';
import { useIsOffline } from '../../api/useIsOffline';
import { useRefetch } from '../../api/useRefetch';
import { useTimeText } from '../../api/useTimeText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Outcome } from '../../ui/Outcome';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { Receipt } from '../receipt/receiptOf';
import { topupTones } from './topupTones';

type Props = { topup: Topup; receipt: Receipt; onDone: () => void };

/** A pending or a failed top-up. Neither has a receipt to share. */
export function UndeliveredTopup({ topup, receipt, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const isPending = topup.status === 'pending';
  const message = isPending ? t('topupStatus.pending') : t('topupStatus.refunded', { cost: formatRupiah(topup.cost) });

  return (
    <Screen
      footer={
        <>
          {isPending && <CheckNow id={topup.id} />}
          <Button variant={isPending ? 'plain' : 'primary'} label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      <Outcome tone={topupTones[topup.status]} title={receipt.status.label} amount={receipt.amount} message={message} />
      {!isPending && <Banner tone="failed" message={topup.failReason ?? t('topupStatus.timedOut')} />}
      <View>
        {receipt.facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </View>
    </Screen>
  );
}

function CheckNow({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const timeText = useTimeText();
  const isOffline = useIsOffline();
  const refetchTopup = useRefetch(getTopupRoute);
  const { attempt, failure } = useAttempt();
  const [pendingAt, setPendingAt] = useState<Date | null>(null);
  const warning = isOffline ? t('common.offline') : failure;

  async function check(): Promise<void> {
    setPendingAt(null);
    const { status } = await api.call(checkTopupRoute, { params: { id } });
    if (status === 'pending') setPendingAt(new Date(api.now()));
    else await refetchTopup();
  }

  return (
    <>
      {warning !== null && <Banner tone="waiting" message={warning} />}
      {pendingAt !== null && (
        <Text color="waiting" role="alert" aria-live="polite" centered>
          {t('topupStatus.stillPending', { time: timeText(pendingAt) })}
        </Text>
      )}
      <Button label={t('topupStatus.check')} onPress={() => attempt(check)} />
    </>
  );
}
