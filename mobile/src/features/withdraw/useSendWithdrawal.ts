import { getWithdrawalRoute, requestWithdrawalRoute, type WithdrawalRequest } from '@qris/core/api/withdrawals';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { isRefusal, Refusal } from '../../api/errors';
import { errorText } from '../../api/errorText';
import { queryKeyOf, useRouteQuery } from '../../api/useRouteQuery';
import { useUnseenWithdrawal } from './unseenWithdrawal';

/** More than the app's clock can be off from the server's. */
const CLOCK_MARGIN_MILLISECONDS = 5_000;

type SendWithdrawal = {
  /** Throws only what the PIN prompt explains. */
  send: (request: Omit<WithdrawalRequest, 'id'>) => Promise<void>;
  failure: string | null;
};

/** Moves on to a withdrawal's status as soon as it is known to exist, from its reply or from asking afterwards. */
export function useSendWithdrawal(): SendWithdrawal {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { leftoverId, reserveId } = useUnseenWithdrawal();
  const [openedAt] = useState(() => api.now());
  const [lastTry, setLastTry] = useState<{ id: string; failure: string | null } | null>(null);

  const soughtId = lastTry?.id ?? leftoverId;
  const sought = useRouteQuery(getWithdrawalRoute, { params: { id: soughtId ?? '' } }, { enabled: soughtId !== null });
  const foundId = sought.data?.id;
  const predatesForm =
    sought.data !== undefined && Date.parse(sought.data.createdAt) < openedAt - CLOCK_MARGIN_MILLISECONDS;
  const isRecovered = predatesForm || lastTry?.failure !== null;

  useEffect(() => {
    if (foundId === undefined || !isFocused) return;
    navigation.dispatch(StackActions.replace('Withdrawal', { id: foundId, isRecovered }));
  }, [foundId, isRecovered, isFocused, navigation]);

  async function send(request: Omit<WithdrawalRequest, 'id'>): Promise<void> {
    const id = await reserveId();
    try {
      const withdrawal = await api.call(requestWithdrawalRoute, { body: { id, ...request } });
      setLastTry({ id, failure: null });
      queryClient.setQueryData(queryKeyOf(getWithdrawalRoute, { params: { id } }), withdrawal);
    } catch (error) {
      if (isRefusal(error, 'wrong_pin') || isRefusal(error, 'pin_locked')) throw error;
      const isUndecided = !(error instanceof Refusal);
      setLastTry({
        id,
        failure: isUndecided ? `${errorText(t, error)}\n${t('withdraw.unanswered')}` : errorText(t, error),
      });
      // The balance, the fee or the account may have changed, or an earlier try may have arrived.
      void queryClient.invalidateQueries();
    }
  }

  return { send, failure: lastTry?.failure ?? null };
}
