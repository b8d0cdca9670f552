import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useAttempt } from './useAttempt';

type Props = { title: string; message: string; confirmLabel: string; call: () => Promise<void>; onClose: () => void };

/** Asks before a call to the server. It closes once the call has succeeded, and otherwise says why not. */
export function ConfirmCall({ call, onClose, ...words }: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt, failure } = useAttempt();
  return (
    <ConfirmSheet
      visible
      {...words}
      failure={failure}
      cancelLabel={t('common.cancel')}
      onConfirm={() => attempt(() => call().then(onClose))}
      onCancel={onClose}
    />
  );
}
