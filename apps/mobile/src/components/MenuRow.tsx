import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useColors, useIsLargeText, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { PressableArea } from './PressableArea';

export interface MenuRowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The icon tile and the text of a row. The tile gives way to the text when the text is large. */
export function MenuRowContent({ title, subtitle, icon, tone = 'primary' }: MenuRowContentProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { fill, text } = tones[tone];
  return (
    <>
      {icon && !isLargeText && (
        <View style={[styles.iconTile, { backgroundColor: colors[fill] }]}>
          <Icon name={icon} size={15} color={text} maxScale={1} />
        </View>
      )}
      <View style={styles.text}>
        <AppText preset="bodyStrong" color={tone === 'error' ? text : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText preset="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
}

interface MenuRowProps extends MenuRowContentProps {
  onPress: () => void;
  trailingIcon?: IconName;
  /** Makes the row one choice of several, with a check mark when true. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function MenuRow({
  onPress,
  trailingIcon,
  isSelected,
  isDisabled = false,
  ...content
}: MenuRowProps) {
  return (
    <PressableArea
      label={content.subtitle ? `${content.title}, ${content.subtitle}` : content.title}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={isDisabled}
      style={menuRowStyle}
    >
      <MenuRowContent {...content} />
      {isSelected && <Icon name="check" color="primary" />}
      {trailingIcon && <Icon name={trailingIcon} size={13} color="iconMuted" />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  text: { flex: 1 },
});

export const menuRowStyle = styles.row;
