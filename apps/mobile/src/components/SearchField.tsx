import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends AppTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <AppTextInput autoCorrect={false} returnKeyType="search" style={styles.input} {...props} />
      {props.value !== '' && (
        <IconButton
          icon="clear"
          label="Clear text"
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, paddingVertical: spacing.sm },
}));
