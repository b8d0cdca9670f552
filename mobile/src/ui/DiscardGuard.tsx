import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before going back would lose what was typed. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setHeldAction(data.action));

  function discard(): void {
    setHeldAction(null);
    if (heldAction !== null) navigation.dispatch(heldAction);
  }

  return (
    <ConfirmSheet
      visible={heldAction !== null}
      title={t('common.discardQuestion')}
      message={t('common.discardDetail')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={discard}
      onCancel={() => setHeldAction(null)}
    />
  );
}
