import { StyleSheet, View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme';

export function Divider({ style, testID }: Pick<ViewProps, 'style' | 'testID'>) {
  return <View testID={testID} style={[useStyles().divider, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
