import { useController, type FieldPathByValue } from 'react-hook-form';

import type { AppTextInputProps } from '../../components/AppTextInput';
import { TextField } from '../../components/TextField';
import type { ReviewValues } from '../../domain/validation';
import { FieldAnchor } from './FieldAnchor';
import type { ReviewControl } from './reviewControl';

interface ReviewTextFieldProps extends AppTextInputProps {
  control: ReviewControl;
  name: FieldPathByValue<ReviewValues, string>;
}

/** It sets no `maxLength`, which would cut pasted text silently. The schema reports the limit. */
export function ReviewTextField({ control, name, ...inputProps }: ReviewTextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldAnchor name={name}>
      <TextField
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        scrollEnabled={false}
        {...inputProps}
      />
    </FieldAnchor>
  );
}
