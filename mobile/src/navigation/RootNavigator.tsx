import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { ShiftSync } from '../features/shifts/ShiftSync';
import { useAppSelector } from '../store/store';
import { useNavigationTheme } from './navigationLook';
import { OnboardingNavigator } from './OnboardingNavigator';
import { ShopNavigator } from './ShopNavigator';
import { SignInNavigator } from './SignInNavigator';

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const session = useAppSelector((state) => state.session.current);

  return (
    <NavigationContainer theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {session === null && <SignInNavigator />}
      {session !== null && (session.member === null ? <OnboardingNavigator /> : <ShopNavigator />)}
      <ShiftSync />
    </NavigationContainer>
  );
}
