import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '../../components/MenuRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useDrafts } from '../../hooks/drafts';
import { spacing } from '../../theme';
import { DraftCard } from './DraftCard';

const MAX_CARD_COUNT = 2;

/** The newest drafts, for Settings. It has its own heading and no outer margin. */
export function DraftsSection() {
  const navigation = useNavigation();
  const drafts = useDrafts().data ?? [];

  return (
    <View>
      <SectionHeading>Drafts</SectionHeading>
      {drafts.slice(0, MAX_CARD_COUNT).map((draft) => (
        <View key={draft.id} style={styles.card}>
          <DraftCard draft={draft} />
        </View>
      ))}
      <MenuRow
        icon="microphone"
        title="All drafts"
        subtitle={drafts.length === 0 ? 'None waiting' : `${drafts.length} waiting`}
        trailingIcon="chevronRight"
        onPress={() => navigation.navigate('Drafts')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
