import { useSyncExternalStore } from 'react';
import { Dimensions, PixelRatio, useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from './theme';

/** The narrowest screen on which things fit side by side at the usual size of text. */
const SIDE_BY_SIDE_WIDTH = 280;

/** The phone's setting. Every text reads it, so unlike `useWindowDimensions` it draws nothing again for a resize. */
export function usePhoneTextScale(): number {
  return useSyncExternalStore(subscribe, () => PixelRatio.getFontScale());
}

/** How many times its usual size ordinary text is drawn, for the room that must grow with it. */
export function useTextScale(): number {
  return Math.min(usePhoneTextScale(), MAX_TEXT_SCALE);
}

/** Whether text is so large, for this screen's width, that the layout must give way. */
export function useIsTextLarge(): boolean {
  const { width } = useWindowDimensions();
  return width < SIDE_BY_SIDE_WIDTH * useTextScale();
}

function subscribe(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}
