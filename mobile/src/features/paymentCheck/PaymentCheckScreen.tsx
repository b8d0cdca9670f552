import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabRow } from '../../ui/TabRow';
import { CheckByAmount } from './CheckByAmount';
import { CheckByReference } from './CheckByReference';

const WAYS = ['reference', 'amount'] as const;

export function PaymentCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const [way, setWay] = useState<(typeof WAYS)[number]>('reference');
  const choices = WAYS.map((value) => ({ value, label: t(`paymentCheck.by.${value}`) }));
  const head = <TabRow choices={choices} value={way} onChange={setWay} />;

  return way === 'reference' ? <CheckByReference head={head} /> : <CheckByAmount head={head} />;
}
