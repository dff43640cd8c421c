import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { DishBadges } from '../../components/DishBadges';
import { Icon } from '../../components/Icon';
import { StarRow } from '../../components/StarRow';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  IconDisc,
  IllustrationPanel,
  RaisedCard,
  type IllustrationProps,
} from './IllustrationParts';

const QUOTATION = '“Blue Lantern, four stars. Dumplings great, skip the noodles.”';
/** From the outer end of the waveform to the microphone. */
const BAR_HEIGHTS = [6, 14, 24, 12, 32, 20, 38];
const DISHES = [
  { name: 'Dumplings', verdict: 'liked' },
  { name: 'Noodles', verdict: 'disliked' },
] as const;

function HalfWaveform({ isMirrored = false }: { isMirrored?: boolean }) {
  const { bar } = useBarStyles();
  return (
    <View style={[styles.waveform, isMirrored && styles.mirrored]}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[bar, { height, opacity: 0.15 + index * 0.09 }]} />
      ))}
    </View>
  );
}

export function VoiceIllustration({ isCompact }: IllustrationProps) {
  return (
    <IllustrationPanel label={`Example: saying ${QUOTATION} fills in a review.`}>
      <View style={styles.microphone}>
        <HalfWaveform />
        <IconDisc icon="microphone" />
        <HalfWaveform isMirrored />
      </View>
      {!isCompact && (
        <>
          <AppText preset="quote" isCentered style={styles.quotation}>
            {QUOTATION}
          </AppText>
          <Icon name="arrowDown" color="aiTitle" />
        </>
      )}
      <RaisedCard>
        <View style={styles.titleLine}>
          <AppText preset="rowTitle">Blue Lantern</AppText>
          <StarRow rating={4} size={15} isDecorative />
        </View>
        <DishBadges dishes={DISHES} />
      </RaisedCard>
    </IllustrationPanel>
  );
}

const useBarStyles = createThemedStyles((colors) => ({
  bar: { width: 4, borderRadius: radii.pill, backgroundColor: colors.primary },
}));

const styles = StyleSheet.create({
  microphone: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  waveform: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  mirrored: { flexDirection: 'row-reverse' },
  quotation: { maxWidth: 270, marginTop: spacing.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
