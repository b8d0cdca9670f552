import { useNavigation } from '@react-navigation/native';
import { useDevice } from '../device/DeviceContext';

/** Ends a screen's job: a toast says what was done, and the screen closes, unless the user has left it meanwhile. */
export function useFinish(): (outcome: string) => void {
  const navigation = useNavigation();
  const { toast } = useDevice();
  return (outcome) => {
    toast(outcome);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
