import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrintContext, useColors } from './theme';

type Props = { children: ReactNode; ref?: Ref<View> };

/** A white sheet, in either theme, for what is scanned, printed or shared. `ref` is the view to take a picture of. */
export function Printable({ children, ref }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.edge, { borderColor: colors.line }]}>
      {/* Android can only capture a view that layout hasn't collapsed away. */}
      <View ref={ref} collapsable={false} style={styles.sheet}>
        <PrintContext value={true}>{children}</PrintContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderWidth: 1 },
  sheet: { backgroundColor: 'white' },
});
