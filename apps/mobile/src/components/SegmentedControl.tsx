import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing, useIsLargeText } from '../theme';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.row, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText preset="bodyStrong" color={isSelected ? 'text' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { padding: 2, borderRadius: radii.field, backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  segment: { flexGrow: 1, padding: spacing.sm, borderRadius: radii.chip },
  selectedSegment: { backgroundColor: colors.elevated, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
