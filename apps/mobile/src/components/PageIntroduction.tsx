import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

/** The large title and the opening sentences of a page that is mostly read. */
export function PageIntroduction({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" preset="pageTitle">
        {title}
      </AppText>
      <AppText preset="lead" color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm },
});
