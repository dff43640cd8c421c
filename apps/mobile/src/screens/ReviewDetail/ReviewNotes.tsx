import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import type { Review, Verdict } from '../../domain/types';
import { spacing, tones, useColors } from '../../theme';

function AdviceCard({ verdict, title, text }: { verdict: Verdict; title: string; text: string }) {
  const colors = useColors();
  const tone = tones[verdict];
  return (
    <Card style={[styles.card, { backgroundColor: colors[tone.fill] }]}>
      <View style={styles.cardTitleLine}>
        <Icon name={verdict} size={12} color={tone.text} maxScale={2} />
        <SectionHeading color={tone.text} style={styles.cardTitle}>
          {title}
        </SectionHeading>
      </View>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}

/** The review's free-text fields. Blank ones are left out. */
export function ReviewNotes({ review: { worked, skip, notes } }: { review: Review }) {
  return (
    <>
      {(worked !== null || skip !== null) && (
        <View style={styles.section}>
          {worked !== null && <AdviceCard verdict="liked" title="What worked" text={worked} />}
          {skip !== null && <AdviceCard verdict="disliked" title="What to skip" text={skip} />}
        </View>
      )}
      {notes !== null && (
        <View style={styles.section}>
          <SectionHeading>Notes</SectionHeading>
          <AppText selectable preset="lead">
            {notes}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  cardTitleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  cardTitle: { flexShrink: 1 },
});
