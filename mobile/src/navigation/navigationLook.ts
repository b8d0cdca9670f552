import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { typeScale, useColors, useIsDark } from '../ui/theme';

export const stackOptions: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // The typeface's file holds its weight, so the header's own bold is turned off.
  headerTitleStyle: {
    fontFamily: typeScale.title.fontFamily,
    fontSize: typeScale.title.fontSize,
    fontWeight: 'normal',
  },
};

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: useIsDark(),
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.brand,
      background: colors.paper,
      card: colors.paper,
      text: colors.ink,
      border: colors.line,
      notification: colors.brand,
    },
  };
}
