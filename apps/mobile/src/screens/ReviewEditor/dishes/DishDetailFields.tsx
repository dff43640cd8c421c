import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { TextButton } from '../../../components/TextButton';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../../theme';
import type { ReviewControl } from '../reviewControl';
import { ReviewTextField } from '../ReviewTextField';
import { StarInput } from '../StarInput';
import { VerdictSelector } from './VerdictSelector';

interface DishDetailFieldsProps {
  control: ReviewControl;
  index: number;
  isAutoFocused: boolean;
  onRemove: () => void;
  onDone: () => void;
}

export function DishDetailFields({
  control,
  index,
  isAutoFocused,
  onRemove,
  onDone,
}: DishDetailFieldsProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { errors } = useFormState({ control, name: `dishes.${index}.verdict` });
  const rating = useController({ control, name: `dishes.${index}.rating` }).field;
  return (
    <View style={styles.fields}>
      <ReviewTextField
        control={control}
        name={`dishes.${index}.name`}
        label="Dish"
        placeholder="Dish name"
        autoFocus={isAutoFocused}
        returnKeyType="done"
      />
      <VerdictSelector control={control} index={index} hasWords={!isLargeText} />
      <FieldError message={errors.dishes?.[index]?.verdict?.message} />
      <View style={styles.splitRow}>
        <AppText aria-hidden preset="captionStrong" color="textSecondary">
          Stars
        </AppText>
        <StarInput
          label="Stars for this dish"
          rating={rating.value}
          // The stars are optional, so pressing the current value clears them.
          onSelect={(value) => rating.onChange(value === rating.value ? null : value)}
          size={24}
        />
      </View>
      <ReviewTextField
        control={control}
        name={`dishes.${index}.note`}
        label="Note on this dish"
        placeholder="Optional"
        multiline
      />
      <View style={styles.splitRow}>
        <TextButton
          label="Remove"
          accessibilityLabel="Remove this dish"
          icon="delete"
          color="errorText"
          onPress={onRemove}
        />
        <TextButton
          label="Done"
          accessibilityLabel="Done with this dish"
          onPress={onDone}
          style={styles.doneButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fields: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    padding: spacing.md,
    paddingBottom: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  doneButton: { justifyContent: 'flex-end' },
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
