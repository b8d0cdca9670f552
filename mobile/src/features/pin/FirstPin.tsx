import { setPinRoute } from '@qris/core/api/pin';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiContext';
import { errorText } from '../../api/errorText';
import { useCreateOnce } from '../../api/useCreateOnce';
import { NewPinEntry } from './NewPinEntry';
import { useKeepPinState } from './usePinState';

export function FirstPin({ onSet }: { onSet: (pin: string) => void }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const keepPinState = useKeepPinState();
  const createOnce = useCreateOnce();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (pin: string) => createOnce({ pin }, (id) => api.call(setPinRoute, { body: { id, pin } })),
    onSuccess(state, pin) {
      keepPinState(state);
      onSet(pin);
    },
  });

  return (
    <NewPinEntry message={t('pin.purpose')} failure={error && errorText(t, error)} busy={isPending} onChosen={mutate} />
  );
}
