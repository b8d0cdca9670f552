import type { RefusalBody } from '@qris/core/api/refusals';
import { totalOf } from '@qris/core/rules/cart';
import { formatRupiah } from '@qris/core/rules/rupiah';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmCall } from '../../api/ConfirmCall';
import { refusalText } from '../../i18n/refusalText';
import type { QueuedSale } from '../../offline/queuedSales';
import { useMember } from '../../session/useMember';
import { useAppDispatch } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { space } from '../../ui/theme';
import { discardRefusedSale, requeueSale } from './saleQueueThunks';

/** Why the server refused a sale, and what can be done about it. */
export function RefusedSale({ sale, refusal }: { sale: QueuedSale; refusal: RefusalBody }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { role } = useMember();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <View style={styles.refusal}>
      <Banner tone="failed" message={refusalText(t, refusal)} />
      <ButtonRow>
        {role === 'owner' && (
          <Button variant="secondary" label={t('saleQueue.discard')} onPress={() => setIsAsking(true)} />
        )}
        <Button variant="secondary" label={t('saleQueue.retry')} onPress={() => dispatch(requeueSale(sale))} />
      </ButtonRow>
      {isAsking && (
        <ConfirmCall
          title={t('saleQueue.discardTitle')}
          message={t('saleQueue.discardMessage', { total: formatRupiah(totalOf(sale.request)) })}
          confirmLabel={t('saleQueue.discardConfirm')}
          call={() => dispatch(discardRefusedSale(sale.request.id))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.lg },
});
