import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';

/** Going back doesn't cancel a purchase that has been sent, and must not look as if it did. It leads to the history. */
export function useLeaveToHistory(mayBeBought: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useDevice();

  usePreventRemove(mayBeBought, ({ data: { action } }) => {
    if (action.type === 'REPLACE') return navigation.dispatch(action);
    toast(t('buyTopup.leftUnanswered'));
    navigation.dispatch(StackActions.replace('TopupHistory'));
  });
}
