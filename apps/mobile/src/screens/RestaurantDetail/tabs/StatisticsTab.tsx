import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { formatCount, kindLabels, verdictLabels } from '../../../components/labels';
import { VerdictBadge } from '../../../components/VerdictBadge';
import { MODES, VERDICTS, type RestaurantListing } from '../../../domain/types';
import type { RestaurantStatistics } from '../../../hooks/restaurants';
import { useRelativeDates } from '../../../hooks/TodayProvider';
import { spacing } from '../../../theme';
import { RatingBars } from './RatingBars';
import { RatingChart } from './RatingChart';
import { VerdictBar } from './VerdictBar';

interface SectionProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

function StatisticsSection({ title, caption, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" preset="rowTitle">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText preset="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText preset="bodyStrong">{value}</AppText>
    </View>
  );
}

interface StatisticsTabProps {
  restaurant: RestaurantListing;
  statistics: RestaurantStatistics;
}

export function StatisticsTab({ restaurant, statistics }: StatisticsTabProps) {
  const { formatVisitDate } = useRelativeDates();
  const { lastVisitDate, reviewCount } = restaurant;
  const { ratingHistory, ratingCounts, modeCounts, verdictCounts, firstVisitDate } = statistics;
  const entryCount = VERDICTS.reduce((sum, verdict) => sum + verdictCounts[verdict], 0);
  const isHistoryPartial = ratingHistory.length < reviewCount;

  return (
    <View style={styles.tab}>
      <StatisticsSection
        title="Rating over time"
        caption={isHistoryPartial ? `Your last ${ratingHistory.length} visits` : undefined}
      >
        {ratingHistory.length > 1 ? (
          <RatingChart history={ratingHistory} />
        ) : (
          <Card>
            <AppText color="textSecondary">
              After your second visit, you’ll see whether it’s getting better or worse.
            </AppText>
          </Card>
        )}
      </StatisticsSection>
      {entryCount > 0 && (
        <StatisticsSection
          title="Dish verdicts"
          caption={`You liked ${verdictCounts.liked} of the ${formatCount(entryCount, 'dish', 'dishes')} you ordered`}
        >
          <VerdictBar counts={verdictCounts} height={14} />
          <View style={styles.legend}>
            {VERDICTS.map((verdict) => (
              <VerdictBadge
                key={verdict}
                verdict={verdict}
                label={`${verdictLabels[verdict]} ${verdictCounts[verdict]}`}
              />
            ))}
          </View>
        </StatisticsSection>
      )}
      <StatisticsSection title="Your ratings">
        <RatingBars ratingCounts={ratingCounts} />
      </StatisticsSection>
      <StatisticsSection title="Visits">
        <Card style={styles.facts}>
          {firstVisitDate && (
            <FactRow label="First visit" value={formatVisitDate(firstVisitDate)} />
          )}
          {lastVisitDate && <FactRow label="Last visit" value={formatVisitDate(lastVisitDate)} />}
          {MODES.filter((mode) => modeCounts[mode] > 0).map((mode) => (
            <FactRow
              key={mode}
              label={kindLabels[mode]}
              value={formatCount(modeCounts[mode], 'time')}
            />
          ))}
        </Card>
      </StatisticsSection>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { gap: spacing.xl, paddingTop: spacing.lg },
  section: { gap: spacing.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  facts: { gap: spacing.md },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
