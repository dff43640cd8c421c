import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AverageRatingLabel } from '../../components/AverageRatingLabel';
import { Divider } from '../../components/Divider';
import { MonogramTile } from '../../components/MonogramTile';
import { createThemedStyles, spacing } from '../../theme';
import {
  IconDisc,
  IllustrationPanel,
  RaisedCard,
  type IllustrationProps,
} from './IllustrationParts';

const QUESTION = 'Where should I eat tonight?';

function ExampleCitation() {
  const styles = useStyles();
  return (
    <>
      <Divider />
      <View style={styles.citation}>
        <MonogramTile name="Casa Oaxaca" isSmall />
        <View style={styles.citationText}>
          <AppText preset="bodyStrong">Casa Oaxaca</AppText>
          <AppText preset="caption" color="textSecondary">
            4 visits
          </AppText>
        </View>
        <AverageRatingLabel averageRating={4.8} />
      </View>
    </>
  );
}

export function AdvisorIllustration({ isCompact }: IllustrationProps) {
  const styles = useStyles();
  return (
    <IllustrationPanel
      label={`Example: asked “${QUESTION}”, the Advisor suggests a restaurant and a dish that you liked.`}
    >
      {!isCompact && <IconDisc icon="ai" />}
      <View style={styles.question}>
        <AppText color="onPrimary">{QUESTION}</AppText>
      </View>
      <RaisedCard style={styles.answer}>
        <AppText preset="quote">
          Casa Oaxaca. You always like the{' '}
          <AppText preset="quote" color="primary">
            mole negro
          </AppText>
          .
        </AppText>
        {!isCompact && <ExampleCitation />}
      </RaisedCard>
    </IllustrationPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  answer: { borderBottomLeftRadius: spacing.xs },
  citation: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  citationText: { flex: 1 },
}));
