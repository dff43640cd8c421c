import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { cloudNames } from '../../components/labels';
import { SwitchRow } from '../../components/SwitchRow';
import { useCloudProvider, useSetSyncEnabled, useSyncStatus } from '../../hooks/sync';
import { spacing } from '../../theme';
import { SettingErrorBanner } from '../Settings/SettingErrorBanner';
import { getUnavailableMessage } from '../Settings/syncMessages';

export function SyncChoice({ isDisabled }: { isDisabled: boolean }) {
  const provider = useCloudProvider();
  const status = useSyncStatus();
  const setSyncEnabled = useSetSyncEnabled();
  return (
    <View style={styles.choice}>
      <Card style={styles.card}>
        <SwitchRow
          icon="cloud"
          title="Enable sync?"
          subtitle={`With your ${cloudNames[provider]}`}
          isOn={status.state !== 'off'}
          isDisabled={isDisabled}
          onChange={(isOn) => setSyncEnabled.mutate(isOn)}
        />
      </Card>
      {setSyncEnabled.isError && <SettingErrorBanner />}
      {status.state === 'unavailable' && (
        <Banner
          tone="neutral"
          icon="info"
          message={`Sync is unavailable: ${getUnavailableMessage(status.reason, provider).cause}. You can sort it out later in Settings.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm, marginTop: spacing.sm },
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
