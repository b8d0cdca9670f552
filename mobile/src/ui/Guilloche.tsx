import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from './theme';

const WIDTH = 360;
const HEIGHT = 40;
const STRANDS = 10;
const STEP = 3;

/** One wave, whose height swells and narrows along the band. */
function strand(phase: number): string {
  const points = Array.from({ length: WIDTH / STEP + 1 }, (_, index) => {
    const x = index * STEP;
    const turn = (2 * Math.PI * x) / WIDTH;
    const swell = 0.68 - 0.28 * Math.cos(3 * turn);
    const y = (HEIGHT / 2) * (1 + swell * Math.sin(5 * turn + phase));
    return `${x} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

const BAND = Array.from({ length: STRANDS }, (_, index) => strand((2 * Math.PI * index) / STRANDS)).join('');

type Props = { color?: ColorName; height?: number };

/** A banknote's band of interlaced waves, as wide as its parent. */
export const Guilloche = memo(function Guilloche({ color = 'brand', height = HEIGHT }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Path d={BAND} fill="none" stroke={colors[color]} strokeWidth={0.6} strokeOpacity={0.5} />
      </Svg>
    </View>
  );
});
