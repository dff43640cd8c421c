import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { cloudNames } from '../../components/labels';
import { MenuRowContent, menuRowStyle, type MenuRowContentProps } from '../../components/MenuRow';
import { useCloudProvider, useIsDeleteAllPending } from '../../hooks/sync';
import { spacing } from '../../theme';

function useCloudScope(isSyncEnabled: boolean): MenuRowContentProps {
  const cloudName = cloudNames[useCloudProvider()];
  const isDeleteAllPending = useIsDeleteAllPending();
  if (isSyncEnabled) {
    return {
      tone: 'disliked',
      title: 'This affects every device',
      subtitle: `Sync is on, so your restaurants and reviews are also deleted from ${cloudName} and your other phones. Those phones keep their own drafts and Advisor history.`,
    };
  }
  if (isDeleteAllPending) {
    return {
      tone: 'disliked',
      title: 'The cloud copy is waiting to be deleted',
      subtitle: `You deleted all data earlier with sync on. That reaches ${cloudName} and your other phones when you turn sync on again.`,
    };
  }
  return {
    title: 'Any cloud copy remains',
    subtitle: `Sync is off. If you have synced before, the copy in ${cloudName} stays, and comes back when you turn sync on. To delete it too, turn sync on first.`,
  };
}

function ScopeRow(props: MenuRowContentProps) {
  return (
    <View accessible style={[menuRowStyle, styles.row]}>
      <MenuRowContent {...props} />
    </View>
  );
}

/** Says what is deleted on this phone, and what happens in the cloud and on other phones. */
export function DeletionScopeCard({ isSyncEnabled }: { isSyncEnabled: boolean }) {
  const cloudScope = useCloudScope(isSyncEnabled);
  return (
    <Card style={styles.card}>
      <ScopeRow
        icon="delete"
        tone="disliked"
        title="Everything on this phone"
        subtitle="Restaurants, reviews, recordings, drafts, Advisor history and old exports."
      />
      <ScopeRow icon="cloud" {...cloudScope} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: { alignItems: 'flex-start' },
});
