import { chargeProblem } from '@qris/core/rules/cart';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { useDevice } from '../../device/DeviceContext';
import { cartClosed, type Cart } from '../../store/cartsSlice';
import { useAppDispatch } from '../../store/store';
import { queueSale } from '../saleQueue/saleQueueThunks';
import { useFirstChargeId } from './useFirstChargeId';

type CashSale = { record: (tendered: number) => Promise<void>; failure: string | null };

/** Cash always goes through the phone's queue, so the receipt never waits for the network. */
export function useCashSale({ id, items, discount }: Cart): CashSale {
  const { t } = useTranslation();
  const api = useApi();
  const { monitor } = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const replacesSaleId = useFirstChargeId(id);
  const [failure, setFailure] = useState<string | null>(null);
  // Each button stops its own double tap, but a thumb can land on two of them.
  const isTaken = useRef(false);

  async function record(tendered: number): Promise<void> {
    const problem = chargeProblem({ items, discount, method: 'cash', tendered });
    if (problem !== null) return setFailure(t(`refusals.${problem}`));
    if (isTaken.current) return;

    isTaken.current = true;
    const createdAt = new Date(api.now()).toISOString();
    try {
      await dispatch(queueSale({ id, items, discount, tendered, createdAt, replacesSaleId }));
    } catch (error) {
      monitor.reportCrash(error);
      isTaken.current = false;
      return setFailure(t('pos.notRecorded'));
    }

    dispatch(cartClosed(id));
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Receipt', { transactionId: id, closesSale: true });
  }

  return { record, failure };
}
