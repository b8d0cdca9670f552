import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../api/useAttempt';
import { useDevice } from '../../device/DeviceContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { receiptText, type Receipt } from './receiptOf';

type Props = { receipt: Receipt; isLoading: boolean; closesSale: boolean; sharePicture: () => Promise<void> };

export function ReceiptActions({ receipt, isLoading, closesSale, sharePicture }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareText } = useDevice();
  const { attempt, failure } = useAttempt();
  return (
    <>
      {failure !== null && <Banner tone="failed" message={failure} />}
      <ButtonRow>
        <Button
          tall={!closesSale}
          variant="secondary"
          disabled={isLoading}
          label={t('receipt.shareText')}
          onPress={() => attempt(() => shareText(receiptText(t, receipt)))}
        />
        <Button
          variant={closesSale ? 'secondary' : 'primary'}
          disabled={isLoading}
          label={t('common.shareImage')}
          onPress={() => attempt(sharePicture)}
        />
      </ButtonRow>
      {closesSale && <Button label={t('pos.nextSale')} onPress={() => navigation.dispatch(StackActions.popToTop())} />}
    </>
  );
}
