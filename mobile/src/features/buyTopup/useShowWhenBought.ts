import { getTopupRoute, listTopupsRoute, type Topup } from '@qris/core/api/topups';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { usePagedList } from '../../api/usePagedList';
import { queryKeyOf } from '../../api/useRouteQuery';

/** Leads on to a top-up's status: when called, or by itself when one whose reply was lost turns up in the history. */
export function useShowWhenBought(id: string): (topup?: Topup) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const listed = usePagedList(listTopupsRoute).data?.find((topup) => topup.id === id);

  function show(topup?: Topup): void {
    if (!navigation.isFocused()) return;
    if (topup) queryClient.setQueryData(queryKeyOf(getTopupRoute, { params: { id } }), topup);
    navigation.dispatch(StackActions.replace('TopupStatus', { id }));
  }

  const showListed = useEffectEvent(show);
  useEffect(() => {
    if (listed) showListed(listed);
  }, [listed]);

  return show;
}
