import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type ColorName, type TextPreset } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { PressableArea } from './PressableArea';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** A fuller label for screen readers, where `label` depends on what stands beside it. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
  preset?: TextPreset;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  preset = 'bodyStrong',
  isDisabled = false,
  style,
}: TextButtonProps) {
  return (
    <PressableArea
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} color={color} size={15} />}
      <AppText preset={preset} color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
