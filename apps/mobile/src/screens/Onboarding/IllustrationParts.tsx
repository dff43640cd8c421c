import { View, type ViewProps } from 'react-native';

import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { createThemedStyles, radii, spacing } from '../../theme';

export interface IllustrationProps {
  /** Omits details, so that the illustration and the text fit on a short screen. */
  isCompact: boolean;
}

/** The lavender panel of a card. Screen readers get `label` instead of its example content. */
export function IllustrationPanel({ label, children }: ViewProps & { label: string }) {
  return (
    <View accessible role="img" aria-label={label} style={useStyles().panel}>
      {children}
    </View>
  );
}

export function IconDisc({ icon }: { icon: IconName }) {
  return (
    <View style={useStyles().disc}>
      <Icon name={icon} size={30} color="onPrimary" maxScale={1} />
    </View>
  );
}

export function RaisedCard({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().raisedCard, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.aiBorder,
    backgroundColor: colors.aiFill,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  raisedCard: {
    alignSelf: 'stretch',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
}));
