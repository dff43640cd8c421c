import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, useIsLargeText } from '../theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface BarButtonProps {
  label: string;
  onPress: () => void;
  isBack?: boolean;
}

export function BarButton({ label, onPress, isBack = false }: BarButtonProps) {
  return (
    <TextButton
      label={label}
      onPress={onPress}
      preset="barAction"
      icon={isBack ? 'back' : undefined}
      style={!isBack && styles.trailingSide}
    />
  );
}

interface NavigationBarProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function NavigationBar({ title, leading, trailing }: NavigationBarProps) {
  // Equal side widths centre the title, but leave too little room for large text.
  const sideStyle = useIsLargeText() ? styles.fittedSide : styles.equalSide;
  return (
    <View style={styles.bar}>
      <View style={sideStyle}>{leading}</View>
      {title !== undefined && (
        <AppText role="heading" preset="barTitle" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  equalSide: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  fittedSide: { flexDirection: 'row', alignItems: 'center' },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
