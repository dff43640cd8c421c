import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSettings, useUpdateSettings } from '../../hooks/settings';
import { spacing } from '../../theme';
import { SettingErrorBanner } from './SettingErrorBanner';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection() {
  const settings = useSettings().data;
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.section}>
      <SectionHeading>Appearance</SectionHeading>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings?.appearance ?? 'system'}
        onChange={(appearance) => updateSettings.mutate({ appearance })}
      />
      {updateSettings.isError && <SettingErrorBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
