import type { Transaction } from '@qris/core/api/transactions';
import { wasPaidEarlier } from '@qris/core/rules/announcement';
import { formatDayAndTime } from '@qris/core/rules/jakartaTime';
import { referenceOf } from '@qris/core/rules/reference';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../api/useNow';
import { useLanguage } from '../../i18n/useLanguage';
import { Button, type Action } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import type { OutcomeTone } from '../../ui/Outcome';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { knownFacts } from '../receipt/receiptOf';
import { Oddities } from '../transactions/Oddities';
import { Answer } from './Answer';
import { PaymentRow } from './PaymentRow';

const TICK_MILLISECONDS = 30_000;

type Verdict = 'received' | 'earlier' | 'used' | 'refunded';

const tones: Record<Verdict, OutcomeTone> = {
  received: 'paid',
  earlier: 'waiting',
  used: 'failed',
  refunded: 'failed',
};

export function Matches({
  payments,
  ending,
  action,
}: {
  payments: Transaction[];
  ending: string;
  action: Action;
}): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(payments.length === 1 ? payments[0] : undefined);
  if (chosen) return <Match payment={chosen} action={action} />;

  return (
    <Screen footer={<Button {...action} />}>
      <Section title={t('paymentCheck.several', { total: payments.length, ending })}>
        <Text color="muted">{t('paymentCheck.severalAdvice')}</Text>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} onPress={() => setChosen(payment)} />
        ))}
      </Section>
    </Screen>
  );
}

function Match({ payment, action }: { payment: Transaction; action: Action }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const verdict = verdictOn(payment, useNow(TICK_MILLISECONDS));
  const facts = knownFacts([
    { label: t('receipt.time'), value: formatDayAndTime(payment.createdAt, language) },
    { label: t('receipt.paidWith'), value: payment.payerIssuer },
    { label: t('receipt.reference'), value: referenceOf(payment) },
    { label: t('receipt.note'), value: payment.note },
  ]);

  return (
    <Answer
      tone={tones[verdict]}
      title={t(`paymentCheck.verdict.${verdict}`)}
      amount={payment.gross}
      message={t(`paymentCheck.advice.${verdict}`)}
      action={action}
    >
      <Oddities transaction={payment} />
      <View>
        {facts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
      </View>
    </Answer>
  );
}

function verdictOn({ refund, saleId, createdAt }: Transaction, now: number): Verdict {
  if (refund) return 'refunded';
  if (saleId) return 'used';
  return wasPaidEarlier(createdAt, new Date(now)) ? 'earlier' : 'received';
}
