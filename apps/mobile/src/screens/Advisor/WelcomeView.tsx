import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/Illustration';
import { useScrollEdgeProps } from '../../components/ScrollEdges';
import { spacing, useIsLargeText } from '../../theme';

const MIN_ILLUSTRATED_HEIGHT = 720;

/** The state with reviews but no questions yet. Its introduction gives way to the suggestions. */
export function WelcomeView({ footer }: { footer: ReactNode }) {
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const edgeProps = useScrollEdgeProps();
  return (
    <ScrollView
      {...edgeProps}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View style={styles.introduction}>
        {!isLargeText && height >= MIN_ILLUSTRATED_HEIGHT && <Illustration icon="ai" tone="ai" />}
        <AppText role="heading" preset="heading" isCentered>
          What are you hungry for?
        </AppText>
        {!isLargeText && (
          <AppText color="textSecondary" isCentered>
            Answers come from your own reviews.
          </AppText>
        )}
      </View>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1 },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
