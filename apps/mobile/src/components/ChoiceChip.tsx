import { StyleSheet, View } from 'react-native';

import { spacing, useColors, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { PressableArea } from './PressableArea';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Leave undefined for a chip that performs an action and has no selected state. */
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  isDisabled?: boolean;
}

/** A pill 36 pt high inside a 44 pt touch target, so rows of chips need no vertical gap. */
export function ChoiceChip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  icon,
  iconColor = 'text',
  isDisabled = false,
}: ChoiceChipProps) {
  const colors = useColors();
  return (
    <PressableArea
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.target}
    >
      <View
        style={[styles.pill, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
      >
        {icon && <Icon name={icon} size={12} color={isSelected ? 'onPrimary' : iconColor} />}
        <AppText
          preset="captionStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.xs, maxWidth: '100%' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 20,
  },
  label: { flexShrink: 1 },
});
