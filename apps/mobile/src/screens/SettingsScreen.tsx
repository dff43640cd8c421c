import { StyleSheet, View } from 'react-native';

import { version } from '../../package.json';
import { AppText } from '../components/AppText';
import { Divider } from '../components/Divider';
import { MenuRow } from '../components/MenuRow';
import { PageHeader } from '../components/PageHeader';
import { ScreenLayout } from '../components/ScreenLayout';
import { SectionHeading } from '../components/SectionHeading';
import type { TabScreenProps } from '../navigation/routes';
import { spacing } from '../theme';
import { DraftsSection } from './Drafts/DraftsSection';
import { AppearanceSection } from './Settings/AppearanceSection';
import { ExportRow } from './Settings/ExportRow';
import { SyncSection } from './Settings/SyncSection';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  return (
    <ScreenLayout header={<PageHeader title="Settings" />} contentStyle={styles.content}>
      <SyncSection />
      <DraftsSection />
      <AppearanceSection />
      <View>
        <SectionHeading>Your data</SectionHeading>
        <ExportRow />
        <Divider />
        <MenuRow
          icon="delete"
          tone="error"
          title="Delete all data"
          trailingIcon="chevronRight"
          onPress={() => navigation.navigate('DeleteAllData')}
        />
      </View>
      <View>
        <SectionHeading>About</SectionHeading>
        <MenuRow
          icon="lock"
          title="Privacy"
          subtitle="No account, ads or analytics"
          trailingIcon="chevronRight"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Divider />
        <MenuRow
          icon="document"
          title="Licences"
          trailingIcon="chevronRight"
          onPress={() => navigation.navigate('Licences')}
        />
      </View>
      <View>
        <AppText preset="quote" color="textSecondary" isCentered>
          Aftertaste
        </AppText>
        <AppText preset="caption" color="textSecondary" isCentered>
          Version {version}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
