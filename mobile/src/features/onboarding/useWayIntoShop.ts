import { getAccountRoute } from '@qris/core/api/auth';
import { applyRoute } from '@qris/core/api/onboarding';
import { acceptOfferRoute, declineOfferRoute, listOffersRoute, type Offer } from '@qris/core/api/staff';
import { useEffect } from 'react';
import { useApi } from '../../api/ApiContext';
import { useCreateOnce } from '../../api/useCreateOnce';
import { useRouteQuery } from '../../api/useRouteQuery';
import { updateAccount } from '../../session/sessionThunks';
import { useAppDispatch } from '../../store/store';
import type { ApplicationValues } from './applicationValues';

/** A number with no shop has no stream to bring it news, so it asks. */
const ASK_AGAIN = { refetchInterval: 5_000 };

type WayIntoShop = {
  isLoading: boolean;
  /** The newest invitation that is still open. */
  offer: Offer | undefined;
  apply: (application: ApplicationValues & { consent: boolean }) => Promise<void>;
  accept: (offer: Offer) => Promise<void>;
  decline: (offer: Offer) => Promise<void>;
};

/** The app enters a shop when the account says that it has one. That also covers a lost reply, and a second phone. */
export function useWayIntoShop(): WayIntoShop {
  const api = useApi();
  const dispatch = useAppDispatch();
  const createOnce = useCreateOnce();
  const account = useRouteQuery(getAccountRoute, {}, ASK_AGAIN);
  const offers = useRouteQuery(listOffersRoute, {}, ASK_AGAIN);
  const accountWithShop = account.data?.member ? account.data : null;

  useEffect(() => {
    if (accountWithShop !== null) void dispatch(updateAccount(accountWithShop));
  }, [accountWithShop, dispatch]);

  async function askAgainAfter(call: Promise<unknown>): Promise<void> {
    await call.finally(() => Promise.all([account.refetch({ throwOnError: true }), offers.refetch()]));
  }

  return {
    isLoading: !offers.isFetched || accountWithShop !== null,
    offer: offers.data?.items[0],
    apply: (application) =>
      askAgainAfter(createOnce(application, (id) => api.call(applyRoute, { body: { id, ...application } }))),
    accept: async ({ id }) => dispatch(updateAccount(await api.call(acceptOfferRoute, { params: { id } }))),
    decline: ({ id }) => askAgainAfter(api.call(declineOfferRoute, { params: { id } })),
  };
}
