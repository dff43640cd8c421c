import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText, type Tone } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './icons';
import { Illustration } from './Illustration';

interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

/** An empty, missing or failed state, centred in a scrolling parent. */
export function StateView({ icon, tone, title, message, children }: StateViewProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.state}>
      {!isLargeText && <Illustration icon={icon} tone={tone} />}
      <AppText role="heading" preset="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered style={styles.text}>
          {message}
        </AppText>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: 320 },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.lg },
});
