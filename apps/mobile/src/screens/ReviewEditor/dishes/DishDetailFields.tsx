import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import { TextButton } from '../../../components/TextButton';
import { spacing } from '../../../theme';
import type { ReviewControl } from '../reviewControl';
import { ReviewTextField } from '../ReviewTextField';
import { StarInput } from '../StarInput';

interface DishDetailFieldsProps {
  control: ReviewControl;
  index: number;
  dishName: string;
  isNew: boolean;
  verdictSelector: ReactNode;
  verdictError: string | undefined;
  onRemove: () => void;
  onDone: () => void;
}

export function DishDetailFields({
  control,
  index,
  dishName,
  isNew,
  verdictSelector,
  verdictError,
  onRemove,
  onDone,
}: DishDetailFieldsProps) {
  const rating = useController({ control, name: `dishes.${index}.rating` }).field;
  return (
    <View style={styles.fields}>
      <ReviewTextField
        control={control}
        name={`dishes.${index}.name`}
        label="Dish"
        placeholder="What did you have?"
        autoFocus={isNew}
        returnKeyType="done"
      />
      <View style={styles.choices}>
        <View style={styles.verdict}>{verdictSelector}</View>
        <StarInput
          label={`Stars for ${dishName}`}
          rating={rating.value}
          // The stars are optional, so pressing the current value clears them.
          onSelect={(value) => rating.onChange(value === rating.value ? null : value)}
          size={24}
        />
      </View>
      <FieldError message={verdictError} />
      <ReviewTextField
        control={control}
        name={`dishes.${index}.note`}
        label="Note on this dish"
        placeholder="Ask for it extra crispy"
        multiline
      />
      <View style={styles.actions}>
        <TextButton
          label="Remove"
          accessibilityLabel={`Remove ${dishName}`}
          icon="delete"
          color="errorText"
          onPress={onRemove}
        />
        <TextButton label="Done" accessibilityLabel={`Done with ${dishName}`} onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingTop: spacing.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.xs },
  verdict: { flexGrow: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
