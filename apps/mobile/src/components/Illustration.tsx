import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { radii, tones, useColors, type Tone } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';

const WIDTH = 208;
const HEIGHT = 148;
const SPARKLE_PATH = 'M0 -8Q1 -1 8 0Q1 1 0 8Q-1 1 -8 0Q-1 -1 0 -8Z';
/** The tones of empty and successful states. A failure or a deletion has no sparkles. */
const SPARKLE_TONES: Tone[] = ['primary', 'ai', 'liked'];

interface IllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** A table setting whose plate serves `icon`. Every empty and error state uses it. */
export function Illustration({ icon, tone = 'primary' }: IllustrationProps) {
  const colors = useColors();
  const fill = colors[tones[tone].fill];
  const stroke = colors[tones[tone].text];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={styles.drawing}>
        <Rect x={4} y={14} width={200} height={120} rx={radii.sheet} fill={fill} />
        <Ellipse cx={104} cy={79} rx={52} ry={51} fill={colors.shadow} />
        <G stroke={stroke} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={104} cy={74} r={51} fill={colors.background} />
          <Circle cx={104} cy={74} r={36} fill={fill} strokeOpacity={0.25} strokeWidth={1.5} />
          <Path d="M22 40v17a8 8 0 0 0 16 0V40M30 40v70" fill="none" />
          <Path d="M182 110V39c-10 6-13 22-12 39h12" fill={colors.background} />
        </G>
        {SPARKLE_TONES.includes(tone) && (
          <G fill={colors.star}>
            <Path d={SPARKLE_PATH} transform="translate(152 15) scale(1.4)" />
            <Path d={SPARKLE_PATH} transform="translate(52 133)" />
          </G>
        )}
      </Svg>
      <Icon name={icon} size={32} color={tones[tone].text} maxScale={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', top: 0, left: 0 },
});
