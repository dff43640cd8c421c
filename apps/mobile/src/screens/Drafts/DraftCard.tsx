import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AudioPlayer } from '../../components/AudioPlayer';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import type { Draft, DraftStatus } from '../../domain/types';
import { useIsOnline } from '../../hooks/connectivity';
import { useRestaurant } from '../../hooks/restaurants';
import { useRelativeDates } from '../../hooks/TodayProvider';
import { spacing, useIsLargeText } from '../../theme';
import { describeFailure, PENDING_MESSAGE } from './draftMessages';
import { useDraftActions } from './useDraftActions';
import { useOpenDraft } from './useOpenDraft';

const statusBadges: Record<DraftStatus, ComponentProps<typeof Badge>> = {
  pending: { label: 'Pending', tone: 'neutral', icon: 'clock' },
  transcribing: { label: 'Transcribing', tone: 'primary', icon: 'microphone' },
  structuring: { label: 'Structuring', tone: 'primary', icon: 'ai' },
  failed: { label: 'Failed', tone: 'error', icon: 'warning' },
  done: { label: 'Ready', tone: 'liked', icon: 'check' },
};

function describeStatus(draft: Draft, isOnline: boolean): string | null {
  if (draft.status === 'pending' && !isOnline) return PENDING_MESSAGE;
  return draft.status === 'pending' || draft.status === 'failed' ? describeFailure(draft) : null;
}

export function DraftCard({ draft }: { draft: Draft }) {
  const { formatTimestamp } = useRelativeDates();
  const isLargeText = useIsLargeText();
  const openDraft = useOpenDraft();
  const { canRetry, retryDraft, confirmDelete } = useDraftActions(draft);
  const presetName = useRestaurant(draft.restaurantId).data?.name;
  const statusMessage = describeStatus(draft, useIsOnline());
  const recordedAt = formatTimestamp(draft.createdAt);
  const accessibleName = `voice note from ${recordedAt}`;

  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isLargeText && styles.headerRow]}>
        <View style={!isLargeText && styles.titles}>
          <AppText preset="rowTitle">
            {presetName ?? draft.structuredReview?.restaurantName ?? 'Voice note'}
          </AppText>
          <AppText preset="caption" color="textSecondary">
            Recorded {recordedAt}
          </AppText>
        </View>
        <Badge {...statusBadges[draft.status]} />
      </View>
      {draft.transcript !== null && <AppText numberOfLines={3}>“{draft.transcript}”</AppText>}
      {statusMessage !== null && (
        <AppText color={draft.status === 'failed' ? 'errorText' : 'textSecondary'}>
          {statusMessage}
        </AppText>
      )}
      <AudioPlayer audioPath={draft.audioPath} durationSec={draft.durationSec} />
      <View>
        <Divider />
        <View style={styles.footer}>
          <View style={styles.actions}>
            <TextButton
              label="Open"
              accessibilityLabel={`Open ${accessibleName}`}
              icon="edit"
              onPress={() => openDraft(draft)}
            />
            {canRetry && (
              <TextButton
                label="Retry"
                accessibilityLabel={`Retry ${accessibleName}`}
                icon="retry"
                onPress={() => void retryDraft()}
              />
            )}
          </View>
          <IconButton
            icon="delete"
            label={`Delete ${accessibleName}`}
            color="textSecondary"
            onPress={() => void confirmDelete()}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: 0 },
  header: { gap: spacing.sm },
  headerRow: { flexDirection: 'row' },
  titles: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: spacing.xs,
    marginRight: -spacing.md,
  },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
