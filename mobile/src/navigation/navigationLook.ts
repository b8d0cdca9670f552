import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { PixelRatio, Platform } from 'react-native';
import { typeScale, useColors, useIsDark } from '../ui/theme';

export function stackOptions(): NativeStackNavigationOptions {
  // A title has one line, and would be cut short if it grew with the phone's text size. On iOS it doesn't grow.
  const growth = Platform.OS === 'ios' ? 1 : PixelRatio.getFontScale();
  return {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // The typeface's file holds its weight, so the header's own bold is turned off.
    headerTitleStyle: {
      fontFamily: typeScale.title.fontFamily,
      fontSize: typeScale.title.fontSize / growth,
      fontWeight: 'normal',
    },
  };
}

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
