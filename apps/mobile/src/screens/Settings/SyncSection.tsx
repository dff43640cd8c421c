import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { cloudNames } from '../../components/labels';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import {
  useCloudProvider,
  useIsDeleteAllPending,
  useSetSyncEnabled,
  useSyncStatus,
} from '../../hooks/sync';
import { spacing } from '../../theme';
import { SettingErrorBanner } from './SettingErrorBanner';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncSection() {
  const cloudName = cloudNames[useCloudProvider()];
  const status = useSyncStatus();
  const setSyncEnabled = useSetSyncEnabled();
  const isDeleteAllPending = useIsDeleteAllPending();
  const isEnabled = status.state !== 'off';

  return (
    <View>
      <SectionHeading>Sync</SectionHeading>
      <SwitchRow
        icon="cloud"
        title={`Sync with ${cloudName}`}
        subtitle={isEnabled ? 'On' : 'Off'}
        isOn={isEnabled}
        onChange={(isOn) => setSyncEnabled.mutate(isOn)}
      />
      <View style={styles.details}>
        {setSyncEnabled.isError && <SettingErrorBanner />}
        {isDeleteAllPending && (
          <Banner
            tone="neutral"
            icon="delete"
            message={`Your old reviews will be deleted from ${cloudName} and your other phones at the next sync.`}
          />
        )}
        {isEnabled && (
          <SyncStatusCard status={status} onRequestAccess={() => setSyncEnabled.mutate(true)} />
        )}
        <AppText preset="caption" color="textSecondary">
          Reviews sync through your own {cloudName}; recordings stay on this phone. An iPhone and an
          Android phone can’t sync with each other. Turning sync off deletes nothing.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, marginTop: spacing.xs },
});
