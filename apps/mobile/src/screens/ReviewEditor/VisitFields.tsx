import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { kindLabels } from '../../components/labels';
import { PressableArea } from '../../components/PressableArea';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getDefaultMode } from '../../domain/editorSession';
import { MODES, type RestaurantListing } from '../../domain/types';
import { useRelativeDates } from '../../hooks/TodayProvider';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../../theme';
import { FieldAnchor } from './FieldAnchor';
import type { ReviewControl } from './reviewControl';
import { VisitDateSheet } from './VisitDateSheet';

const MODE_OPTIONS = MODES.map((value) => ({ value, label: kindLabels[value] }));
/** At the default font scale. Without a basis, Yoga gives the growing segments the whole line. */
const MODE_BASIS_WIDTH = 165;

interface VisitFieldsProps {
  control: ReviewControl;
  /** Null for a new restaurant, and undefined while the name is being looked up. */
  restaurant: RestaurantListing | null | undefined;
  isModeKnown: boolean;
}

/** The mode and the date. Until the mode is said or chosen, it follows the restaurant's kind. */
export function VisitFields({ control, restaurant, isModeKnown }: VisitFieldsProps) {
  const { formatVisitDate } = useRelativeDates();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const visitDate = useController({ control, name: 'visitDate' });
  const [isModeChosen, setIsModeChosen] = useState(isModeKnown);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateLabel = formatVisitDate(visitDate.field.value);

  useEffect(() => {
    if (!isModeChosen && restaurant !== undefined && mode !== getDefaultMode(restaurant)) {
      setMode(getDefaultMode(restaurant));
    }
  }, [isModeChosen, restaurant, mode, setMode]);

  return (
    <FieldAnchor name="visitDate" style={styles.fields}>
      <View style={[styles.fields, !isLargeText && styles.row]}>
        <SegmentedControl
          label="Dine-in or takeaway"
          options={MODE_OPTIONS}
          value={mode}
          onChange={(chosenMode) => {
            setIsModeChosen(true);
            setMode(chosenMode);
          }}
          style={!isLargeText && [styles.mode, { flexBasis: MODE_BASIS_WIDTH * fontScale }]}
        />
        <PressableArea
          label={`${dateLabel}, change the date`}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}
          style={styles.dateButton}
        >
          <Icon name="calendar" size={15} color="primary" />
          <AppText preset="bodyStrong" style={styles.dateLabel}>
            {dateLabel}
          </AppText>
        </PressableArea>
      </View>
      <FieldError message={visitDate.fieldState.error?.message} />
      {isSheetOpen && (
        <VisitDateSheet
          date={visitDate.field.value}
          onSelect={(date) => {
            visitDate.field.onChange(date);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldAnchor>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  mode: { flexGrow: 3 },
  dateButton: {
    minHeight: 48,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  dateLabel: { flexShrink: 1 },
}));
