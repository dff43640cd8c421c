import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { joinDetails } from '../../components/labels';
import { SkeletonParagraph } from '../../components/SkeletonParagraph';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsOnline } from '../../hooks/connectivity';
import { useRestaurant } from '../../hooks/restaurants';
import { useSummaryGeneration } from '../../hooks/summary';
import { useRelativeDates } from '../../hooks/TodayProvider';
import { MIN_TOUCH_SIZE, spacing, useColors } from '../../theme';
import { SummaryText } from './SummaryText';

type PanelState = 'generating' | 'offline' | 'failed' | 'idle';

const FAILURE_LABEL = 'Couldn’t refresh';

const missingSummaryMessages = {
  offline: 'You’re offline, so there’s no summary yet. Your dishes and reviews are all below.',
  failed: 'The AI service didn’t send a summary. Your dishes and reviews are all below.',
  idle: 'Tap Refresh for a few lines on what to order here and what to skip.',
};

function getPanelState(generationStatus: string, isOnline: boolean): PanelState {
  if (generationStatus === 'pending') {
    return 'generating';
  }
  if (!isOnline) {
    return 'offline';
  }
  return generationStatus === 'error' ? 'failed' : 'idle';
}

/** Each state changes only the action and the timestamp line, so the panel keeps its height. */
export function SummaryPanel({ restaurantId }: { restaurantId: string }) {
  const restaurant = useRestaurant(restaurantId).data;
  const { status, startGeneration } = useSummaryGeneration(restaurantId);
  const state = getPanelState(status, useIsOnline());
  const isStale = restaurant?.summaryStale ?? false;
  useAnnouncement(state === 'failed' ? `${FAILURE_LABEL} the summary` : null);

  // A generation that fails or is outdated leaves `isStale` unchanged, so this cannot loop.
  useFocusEffect(
    useCallback(() => {
      if (isStale) {
        startGeneration();
      }
    }, [isStale, startGeneration]),
  );

  function renderSummary() {
    if (restaurant?.summary) {
      return <SummaryText restaurantId={restaurantId} summary={restaurant.summary} />;
    }
    if (state === 'generating') {
      return <SkeletonParagraph label="Writing the summary" lineCount={5} />;
    }
    return <AppText color="textSecondary">{missingSummaryMessages[state]}</AppText>;
  }

  return (
    <Card isAi style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.iconLabel}>
          <Icon name="ai" size={15} color="aiTitle" />
          <AppText role="heading" preset="tabTitle" color="aiTitle">
            Summary
          </AppText>
        </View>
        <RefreshAction state={state} onRefresh={startGeneration} />
      </View>
      {renderSummary()}
      <View style={styles.footer}>
        {restaurant?.summaryAt && (
          <TimestampLine summaryAt={restaurant.summaryAt} state={state} isStale={isStale} />
        )}
        <AppText preset="caption" color="textSecondary">
          These reviews go to our AI service.
        </AppText>
      </View>
    </Card>
  );
}

function RefreshAction({ state, onRefresh }: { state: PanelState; onRefresh: () => void }) {
  const colors = useColors();
  if (state === 'idle' || state === 'failed') {
    return (
      <TextButton
        label={state === 'failed' ? 'Try again' : 'Refresh'}
        accessibilityLabel={state === 'failed' ? 'Try again, summary' : 'Refresh summary'}
        preset="tabTitle"
        color="aiTitle"
        onPress={onRefresh}
      />
    );
  }
  return (
    <View role="status" style={styles.iconLabel}>
      {state === 'generating' ? (
        <ActivityIndicator aria-hidden size="small" color={colors.aiTitle} />
      ) : (
        <Icon name="offline" size={13} color="textSecondary" />
      )}
      <AppText preset="barCaption" color="textSecondary">
        {state === 'generating' ? 'Writing…' : 'Offline'}
      </AppText>
    </View>
  );
}

interface TimestampLineProps {
  summaryAt: string;
  state: PanelState;
  isStale: boolean;
}

function TimestampLine({ summaryAt, state, isStale }: TimestampLineProps) {
  const { formatTimestamp } = useRelativeDates();
  const time = formatTimestamp(summaryAt);
  const hasFailed = state === 'failed';
  if (!hasFailed && (!isStale || state === 'generating')) {
    return (
      <AppText preset="caption" color="textSecondary">
        Updated {time}
      </AppText>
    );
  }
  return (
    <AppText preset="captionStrong" color={hasFailed ? 'errorText' : 'neutralText'}>
      {joinDetails([hasFailed ? FAILURE_LABEL : 'Out of date', `from ${time}`])}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The header's touch target supplies most of the top padding.
  panel: { paddingTop: 2, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  iconLabel: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  footer: { marginTop: spacing.sm },
});
