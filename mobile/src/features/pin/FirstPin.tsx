import { getPinStateRoute, setPinRoute } from '@qris/core/api/pin';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { errorText } from '../../api/errorText';
import { useRefetch } from '../../api/useRefetch';
import { NewPinEntry } from './NewPinEntry';
import { useKeepPinState } from './usePinState';

export function FirstPin({ onSet }: { onSet: (pin: string) => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const keepPinState = useKeepPinState();
  const refetchPinState = useRefetch(getPinStateRoute);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (pin: string) => api.call(setPinRoute, { body: { pin } }),
    onSuccess(state, pin) {
      keepPinState(state);
      onSet(pin);
    },
    // This try or an earlier one may have set the PIN, and lost only its reply.
    onError: () => void refetchPinState(),
  });

  return (
    <NewPinEntry message={t('pin.purpose')} failure={error && errorText(t, error)} busy={isPending} onChosen={mutate} />
  );
}
