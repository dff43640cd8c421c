import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

interface CardProps extends ViewProps {
  /** The lavender panel that marks content written by the AI. */
  isAi?: boolean;
}

export function Card({ isAi = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isAi && styles.aiCard, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  aiCard: { backgroundColor: colors.aiFill, borderWidth: 1, borderColor: colors.aiBorder },
}));
