import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSettings, useUpdateSettings } from '../../hooks/settings';
import { spacing } from '../../theme';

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
      {updateSettings.isError && (
        <Banner tone="error" icon="warning" message="Couldn’t change this setting. Try again." />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
