import type { Topup } from '@qris/core/api/topups';
import { formatRupiah } from '@qris/core/rules/rupiah';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePicture } from '../../device/usePicture';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useIsTextLarge } from '../../ui/textScale';
import { ReceiptActions } from '../receipt/ReceiptActions';
import type { Receipt } from '../receipt/receiptOf';
import { ReceiptSheet } from '../receipt/ReceiptSheet';

type Props = { topup: Topup; receipt: Receipt; onDone: () => void };

export function DeliveredTopup({ topup, receipt, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { subjectRef, sharePicture } = usePicture();
  const isTextLarge = useIsTextLarge();
  const doneButton = <Button variant="plain" label={t('common.done')} onPress={onDone} />;
  return (
    <Screen
      footer={
        <>
          <ReceiptActions receipt={receipt} isLoading={false} closesSale={false} sharePicture={sharePicture} />
          {!isTextLarge && doneButton}
        </>
      }
    >
      <ReceiptSheet ref={subjectRef} receipt={receipt} />
      <Section title={t('receipt.ownerOnly')}>
        <Fact label={t('topupStatus.cost')} value={formatRupiah(topup.cost)} />
        <Fact label={t('topupStatus.profit')} value={formatRupiah(topup.sellPrice - topup.cost)} />
      </Section>
      {/* With large text a token takes two lines, and a taller footer would hide the second. */}
      {isTextLarge && doneButton}
    </Screen>
  );
}
