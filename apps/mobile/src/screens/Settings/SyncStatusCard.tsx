import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { useIsOnline } from '../../hooks/connectivity';
import { useSettings } from '../../hooks/settings';
import { useCloudProvider, useRequestSync } from '../../hooks/sync';
import { useRelativeDates } from '../../hooks/TodayProvider';
import type { SyncStatus } from '../../sync/SyncStatus';
import { radii, spacing, tones, useColors, useIsLargeText } from '../../theme';
import { getUnavailableMessage } from './syncMessages';

type EnabledStatus = Exclude<SyncStatus, { state: 'off' }>;

const stateTones = { syncing: tones.primary, upToDate: tones.liked, unavailable: tones.neutral };

function StatusTile({ state }: Pick<EnabledStatus, 'state'>) {
  const colors = useColors();
  const { fill, text } = stateTones[state];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[fill] }]}>
      {state === 'syncing' ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        <Icon name={state === 'upToDate' ? 'check' : 'warning'} color={text} maxScale={1} />
      )}
    </View>
  );
}

interface SyncStatusCardProps {
  status: EnabledStatus;
  onRequestAccess: () => void;
}

export function SyncStatusCard({ status, onRequestAccess }: SyncStatusCardProps) {
  const { formatTimestamp } = useRelativeDates();
  const provider = useCloudProvider();
  const lastSyncAt = useSettings().data?.lastSyncAt;
  const requestSync = useRequestSync();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();

  const problem =
    status.state === 'unavailable' ? getUnavailableMessage(status.reason, provider) : null;
  const isSyncing = status.state === 'syncing';
  const hasInvalidFile = status.state === 'upToDate' && status.hasInvalidFile;
  const syncedTitle = hasInvalidFile ? 'Partly up to date' : 'Up to date';
  const title = isSyncing ? 'Syncing…' : syncedTitle;

  return (
    <Card style={styles.card}>
      <View role="status" aria-live="polite" style={styles.summary}>
        {!isLargeText && <StatusTile state={hasInvalidFile ? 'unavailable' : status.state} />}
        <View style={styles.text}>
          <AppText preset="bodyStrong">{problem ? `Unavailable: ${problem.cause}` : title}</AppText>
          <AppText preset="caption" color="textSecondary">
            {lastSyncAt ? `Last synced ${formatTimestamp(lastSyncAt)}` : 'Not synced yet'}
          </AppText>
        </View>
      </View>
      {problem && <AppText style={styles.detail}>{problem.remedy}</AppText>}
      {hasInvalidFile && (
        <AppText style={styles.detail}>
          The copy from another phone couldn’t be read. Open Aftertaste there to send it again.
        </AppText>
      )}
      <Divider />
      {problem?.accessLabel ? (
        <TextButton label={problem.accessLabel} icon="lock" onPress={onRequestAccess} />
      ) : (
        <TextButton
          label="Sync now"
          icon="retry"
          onPress={requestSync}
          isDisabled={isSyncing || !isOnline}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
  detail: { marginBottom: spacing.md },
});
