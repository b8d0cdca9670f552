import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Guilloche } from './Guilloche';
import { space, useColors } from './theme';

/** The crimson head of a screen. It runs under the status bar, and its text takes the colour `onNote`. */
export function NoteBand({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.band, { backgroundColor: colors.note, paddingTop: insets.top }]}>
      <View style={styles.content}>{children}</View>
      <Guilloche color="onNote" />
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingBottom: space.sm },
  content: { gap: space.xs, paddingHorizontal: space.margin, paddingVertical: space.md },
});
