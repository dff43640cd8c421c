import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { verdictLabels } from '../../../components/labels';
import { TextButton } from '../../../components/TextButton';
import { VerdictBadge } from '../../../components/VerdictBadge';
import type { Verdict } from '../../../domain/types';
import { spacing } from '../../../theme';

const adviceLabels: Record<Verdict, string> = {
  liked: 'Order again',
  neutral: 'So-so',
  disliked: 'Skip',
};

interface VerdictHeadingProps {
  verdict: Verdict;
  dishCount: number;
  /** A closed restaurant gets plain verdicts, since nothing can be ordered there. */
  isClosed: boolean;
}

export function VerdictHeading({ verdict, dishCount, isClosed }: VerdictHeadingProps) {
  const labels = isClosed ? verdictLabels : adviceLabels;
  return (
    <View accessible role="heading" style={styles.verdictHeading}>
      <VerdictBadge verdict={verdict} label={`${labels[verdict]} · ${dishCount}`} />
    </View>
  );
}

export function NoDishesNote() {
  return (
    <Card style={styles.note}>
      <AppText preset="bodyStrong">No dishes yet</AppText>
      <AppText color="textSecondary">
        Name what you ate in a review, and this becomes your list of what to order and what to skip.
      </AppText>
    </Card>
  );
}

export function LatestReviewsHeading({ onShowAll }: { onShowAll: () => void }) {
  return (
    <View style={styles.reviewsHeading}>
      <AppText role="heading" preset="rowTitle">
        Latest reviews
      </AppText>
      <TextButton label="See all" accessibilityLabel="See all reviews" onPress={onShowAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  verdictHeading: { paddingTop: spacing.lg },
  note: { gap: spacing.xs, marginTop: spacing.lg },
  reviewsHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xl,
  },
});
