import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScreen } from '../features/signIn/CodeScreen';
import { PhoneScreen } from '../features/signIn/PhoneScreen';
import { stackOptions } from './navigationLook';
import { Stack } from './routes';

export function SignInNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SignIn" component={PhoneScreen} options={{ title: t('signIn.title'), headerShown: false }} />
      <Stack.Screen name="SignInCode" component={CodeScreen} options={{ title: t('signIn.codeTitle') }} />
    </Stack.Navigator>
  );
}
