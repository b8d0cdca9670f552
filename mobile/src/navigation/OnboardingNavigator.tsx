import type { ReactElement } from 'react';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { stackOptions } from './navigationLook';
import { Stack } from './routes';

export function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    </Stack.Navigator>
  );
}
