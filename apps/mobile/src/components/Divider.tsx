import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
