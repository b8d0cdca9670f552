import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../ui/theme';

/** Goes after a screen that a `NoteBand` heads. It keeps the status bar light on crimson when the band scrolls away. */
export function NoteStatusBar(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.ground, { height: insets.top, backgroundColor: colors.note }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
