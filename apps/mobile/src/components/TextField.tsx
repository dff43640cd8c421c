import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useIsLargeText } from '../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

interface TextFieldProps extends AppTextInputProps {
  error?: string;
}

/** A form field: a visible label, the input and its error. */
export function TextField({ label, error, placeholder, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  // A placeholder does not wrap in a single-line input, and the label already names the field.
  const showsPlaceholder = !useIsLargeText() || inputProps.multiline;
  return (
    <View style={styles.field}>
      <AppText aria-hidden preset="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <AppTextInput
        label={label}
        placeholder={showsPlaceholder ? placeholder : undefined}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        style={[styles.input, Boolean(error) && styles.invalidInput, style]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalidInput: { borderColor: colors.errorText },
}));
