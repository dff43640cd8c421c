import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { MenuRowContent, menuRowStyle, type MenuRowContentProps } from '../../components/MenuRow';
import { useCloudProvider } from '../../hooks/sync';
import { spacing } from '../../theme';
import { cloudNames } from '../Settings/syncMessages';

function ScopeRow(props: MenuRowContentProps) {
  return (
    <View accessible style={menuRowStyle}>
      <MenuRowContent {...props} />
    </View>
  );
}

/** Says what is deleted on this phone, and what happens in the cloud and on other phones. */
export function DeletionScopeCard({ isSyncEnabled }: { isSyncEnabled: boolean }) {
  const cloudName = cloudNames[useCloudProvider()];
  return (
    <Card style={styles.card}>
      <ScopeRow
        icon="delete"
        tone="disliked"
        title="Everything on this phone"
        subtitle="Restaurants, reviews, recordings, drafts, Advisor history and old exports."
      />
      {isSyncEnabled ? (
        <ScopeRow
          icon="cloud"
          tone="disliked"
          title="This affects every device"
          subtitle={`Sync is on, so your restaurants and reviews are also deleted from ${cloudName} and from your other phones when they next sync.`}
        />
      ) : (
        <ScopeRow
          icon="cloud"
          title="Any cloud copy remains"
          subtitle={`Sync is off. If you have synced before, the copy in ${cloudName} stays, and comes back when you turn sync on. To delete it too, turn sync on first.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
