import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors, type ColorName } from './theme';

type Props = {
  children: ReactNode;
  /** Drawn from edge to edge, above the content. */
  head?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** The edges that no header, head or tab bar keeps clear already. */
  edges?: readonly ('top' | 'bottom')[];
  ground?: ColorName;
  /** False for content that scrolls by itself, such as a virtualised list. It then gets no margins. */
  scrolls?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
};

export function Screen({
  children,
  head,
  footer,
  edges = ['bottom'],
  ground = 'paper',
  scrolls = true,
  onRefresh,
  refreshing = false,
}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frame = useRef<View>(null);
  // KeyboardAvoidingView knows only its place in its parent, so it is told how far down the window that begins.
  const [distanceFromTop, setDistanceFromTop] = useState(0);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const runsUnderFooter = !scrolls || Math.floor(contentHeight) > Math.ceil(visibleHeight);

  const safeArea = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_left, distance) => setDistanceFromTop(distance))}
      style={[styles.fill, safeArea, { backgroundColor: colors[ground] }]}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={distanceFromTop} style={styles.fill}>
        {scrolls ? (
          <ScrollView
            contentContainerStyle={styles.grow}
            onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />}
          >
            {head}
            <View style={styles.content}>{children}</View>
          </ScrollView>
        ) : (
          <View style={styles.fill}>
            {head}
            {children}
          </View>
        )}
        {footer && (
          <ScrollView
            scrollsToTop={false}
            alwaysBounceVertical={false}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            style={[styles.footer, { borderTopColor: colors[runsUnderFooter ? 'line' : ground] }]}
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.margin, paddingVertical: space.lg },
  // With large text, a long message can outgrow the screen. The footer then scrolls, to keep its buttons in reach.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '80%', borderTopWidth: 1 },
  footerContent: {
    gap: space.sm,
    paddingHorizontal: space.margin,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
