import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { spacing } from '../../theme';
import { FieldAnchor } from './FieldAnchor';
import type { ReviewControl } from './reviewControl';
import { StarInput } from './StarInput';

/** Indexed by the rating. */
const CAPTIONS = [
  'How was it?',
  'Never again',
  'Not great',
  'It was fine',
  'Really good',
  'Loved it',
];

export function RatingField({ control }: { control: ReviewControl }) {
  const { field, fieldState } = useController({ control, name: 'rating' });
  return (
    <FieldAnchor name="rating" style={styles.field}>
      <StarInput label="Overall rating" rating={field.value} onSelect={field.onChange} size={38} />
      {fieldState.error ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <AppText preset="captionStrong" color="textSecondary" isCentered>
          {CAPTIONS[field.value ?? 0]}
        </AppText>
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 2, marginTop: spacing.xs },
});
