import { Children, createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from './textScale';
import { space } from './theme';

const MIN_BUTTON_WIDTH = 120;

export const InButtonRow = createContext(false);

/** Buttons of equal size, side by side. With large text they stack. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const cell = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * useTextScale() };
  return (
    <View style={styles.row}>
      <InButtonRow value={true}>
        {Children.map(children, (button) => button && <View style={cell}>{button}</View>)}
      </InButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
