import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { MenuRowContent, menuRowStyle } from '../../components/MenuRow';
import { PressableArea } from '../../components/PressableArea';
import { spacing } from '../../theme';
import type { LicenceNotice } from './LicenceNotice';

interface LicenceRowProps {
  notice: LicenceNotice;
  isExpanded: boolean;
  onToggle: () => void;
}

export function LicenceRow({ notice, isExpanded, onToggle }: LicenceRowProps) {
  return (
    <View>
      <PressableArea
        label={`${notice.name}, ${notice.licence}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={menuRowStyle}
      >
        <MenuRowContent title={notice.name} subtitle={notice.licence} />
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={13} color="iconMuted" />
      </PressableArea>
      {isExpanded && (
        <Card style={styles.notice}>
          <AppText preset="caption">{notice.text}</AppText>
        </Card>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
