import { getAccountRoute } from '@qris/core/api/auth';
import { applyRoute } from '@qris/core/api/onboarding';
import { acceptOfferRoute, declineOfferRoute, listOffersRoute, type Offer } from '@qris/core/api/staff';
import { useEffect } from 'react';
import { useApi } from '../../api/ApiContext';
import { useCreateOnce } from '../../api/useCreateOnce';
import { useRouteQuery } from '../../api/useRouteQuery';
import { updateAccount } from '../../session/sessionThunks';
import { useSession } from '../../session/useSession';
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

/** The app also enters a shop as soon as the account says that it has one, as after a lost reply. */
export function useWayIntoShop(): WayIntoShop {
  const api = useApi();
  const { uid, phone } = useSession();
  const dispatch = useAppDispatch();
  const createOnce = useCreateOnce();
  const account = useRouteQuery(getAccountRoute, {}, ASK_AGAIN);
  const offers = useRouteQuery(listOffersRoute, {}, ASK_AGAIN);
  const accountWithShop = account.data?.member ? account.data : null;

  useEffect(() => {
    if (accountWithShop !== null) void dispatch(updateAccount(accountWithShop));
  }, [accountWithShop, dispatch]);

  return {
    isLoading: !offers.isFetched || accountWithShop !== null,
    offer: offers.data?.items[0],
    async apply(application) {
      const merchant = await createOnce(application, (id) => api.call(applyRoute, { body: { id, ...application } }));
      await dispatch(updateAccount({ uid, phone, member: { merchantId: merchant.id, role: 'owner' } }));
    },
    async accept({ id }) {
      await dispatch(updateAccount(await api.call(acceptOfferRoute, { params: { id } })));
    },
    async decline({ id }) {
      await api.call(declineOfferRoute, { params: { id } });
      await offers.refetch();
    },
  };
}
