import { Switch, View } from 'react-native';

import { useColors } from '../theme';
import { MenuRowContent, menuRowStyle, type MenuRowContentProps } from './MenuRow';

interface SwitchRowProps extends MenuRowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled = false, ...content }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={menuRowStyle}>
      <MenuRowContent {...content} />
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={content.title}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        thumbColor={colors.switchThumb}
        trackColor={{ true: colors.primary, false: colors.iconMuted }}
      />
    </View>
  );
}
