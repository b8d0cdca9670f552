import { getTransactionRoute, type Transaction } from '@qris/core/api/transactions';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnloadedScreen } from '../../api/UnloadedScreen';
import { useAttempt } from '../../api/useAttempt';
import { useMerchant } from '../../api/useMerchant';
import { useRouteQuery } from '../../api/useRouteQuery';
import { useDevice } from '../../device/DeviceContext';
import { usePicture } from '../../device/usePicture';
import { useLanguage } from '../../i18n/useLanguage';
import type { StackParams } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Fact } from '../../ui/Fact';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Oddities } from '../transactions/Oddities';
import { receiptOf, receiptText } from './receiptOf';
import { ReceiptSheet } from './ReceiptSheet';

export function ReceiptScreen({ route }: NativeStackScreenProps<StackParams, 'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shareText } = useDevice();
  const { subjectRef, sharePicture } = usePicture();
  const { attempt, failure } = useAttempt();
  const merchant = useMerchant();
  const transaction = useRouteQuery(getTransactionRoute, { params: { id: route.params.transactionId } });

  if (transaction.data === undefined) return <UnloadedScreen query={transaction} />;
  if (merchant.data === undefined) return <UnloadedScreen query={merchant} />;

  const receipt = receiptOf(t, language, merchant.data, transaction.data);
  const shareButtons = (
    <>
      {failure !== null && <Banner tone="failed" message={failure} />}
      <ButtonRow>
        {' '}
        <Button
          tall
          variant="secondary"
          label={t('receipt.shareText')}
          onPress={() => attempt(() => shareText(receiptText(t, receipt)))}
        />
        <Button label={t('common.shareImage')} onPress={() => attempt(sharePicture)} />
      </ButtonRow>
    </>
  );

  return (
    <Screen footer={receipt.status.tone === 'paid' && shareButtons}>
      <Oddities transaction={transaction.data} />
      <ReceiptSheet ref={subjectRef} receipt={receipt} />
      <OwnersShare transaction={transaction.data} />
    </Screen>
  );
}

function OwnersShare({ transaction: { fee, net } }: { transaction: Transaction }): ReactElement | null {
  const { t } = useTranslation();
  if (fee === undefined || net === undefined) return null;
  return (
    <Section title={t('receipt.ownerOnly')}>
      <Fact label={t('receipt.fee')} value={formatRupiah(fee)} />
      <Fact label={t('receipt.net')} value={formatRupiah(net)} />
    </Section>
  );
}
