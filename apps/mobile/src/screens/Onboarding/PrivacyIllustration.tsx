import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createThemedStyles, radii, spacing, useColors } from '../../theme';
import { IconDisc, IllustrationPanel, type IllustrationProps } from './IllustrationParts';

const LABEL = 'Your phone keeps your notebook. The AI service keeps none of it.';
const PHONE_HEIGHT = 168;

/** A phone that shows three restaurant rows. */
function PhoneDrawing() {
  const colors = useColors();
  const rowColors = [colors.likedBar, colors.star, colors.primary];
  return (
    <Svg width={96} height={PHONE_HEIGHT}>
      <Rect
        x={1.5}
        y={1.5}
        width={93}
        height={PHONE_HEIGHT - 3}
        rx={20}
        fill={colors.background}
        stroke={colors.primary}
        strokeWidth={3}
      />
      <Rect x={35} y={10} width={26} height={6} rx={3} fill={colors.primary} />
      {rowColors.map((color, index) => (
        <G key={color} transform={`translate(13 ${32 + index * 32})`}>
          <Rect width={22} height={22} rx={7} fill={color} opacity={0.85} />
          <Rect x={29} y={3} width={40} height={6} rx={3} fill={colors.iconMuted} />
          <Rect x={29} y={14} width={26} height={5} rx={2.5} fill={colors.starEmpty} />
        </G>
      ))}
    </Svg>
  );
}

/** A request to the right and its response to the left. */
function ExchangeArrows() {
  return (
    <Svg width={56} height={44}>
      <G
        fill="none"
        stroke={useColors().aiTitle}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M3 11h44M53 33H9" strokeDasharray="0.1 7" />
        <Path d="m47 5 6 6-6 6M9 27l-6 6 6 6" />
      </G>
    </Svg>
  );
}

function PartCaption({ title, detail }: { title: string; detail: string }) {
  return (
    <View>
      <AppText preset="bodyStrong" isCentered>
        {title}
      </AppText>
      <AppText preset="caption" color="textSecondary" isCentered>
        {detail}
      </AppText>
    </View>
  );
}

export function PrivacyIllustration({ isCompact }: IllustrationProps) {
  const styles = useStyles();
  if (isCompact) {
    return (
      <IllustrationPanel label={LABEL}>
        <View style={styles.compactDiagram}>
          <IconDisc icon="lock" />
          <ExchangeArrows />
          <IconDisc icon="ai" />
        </View>
      </IllustrationPanel>
    );
  }
  return (
    <IllustrationPanel label={LABEL}>
      <View style={styles.diagram}>
        <View style={styles.part}>
          <View>
            <PhoneDrawing />
            <View style={styles.lock}>
              <Icon name="lock" size={17} color="onPrimary" maxScale={1} />
            </View>
          </View>
          <PartCaption title="Your phone" detail="Keeps it all" />
        </View>
        <View style={styles.drawing}>
          <ExchangeArrows />
        </View>
        <View style={styles.part}>
          <View style={styles.drawing}>
            <IconDisc icon="ai" />
          </View>
          <PartCaption title="AI service" detail="Keeps none of it" />
        </View>
      </View>
    </IllustrationPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  diagram: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-start' },
  compactDiagram: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  part: { flex: 1, alignItems: 'center', gap: spacing.md },
  drawing: { height: PHONE_HEIGHT, justifyContent: 'center' },
  lock: {
    position: 'absolute',
    right: -14,
    bottom: -4,
    padding: 11,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.aiFill,
    backgroundColor: colors.primary,
  },
}));
