import DateTimePicker, { type CalendarComponents } from 'react-native-ui-datepicker';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import {
  formatVisitDate,
  getDateDaysAgo,
  getToday,
  parseCalendarDate,
  toCalendarDate,
} from '../../domain/dates';
import type { CalendarDate } from '../../domain/types';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

const MONDAY = 1;

function renderCell(text: string, isSelected: boolean) {
  return (
    <AppText preset="barAction" color={isSelected ? 'onPrimary' : 'text'}>
      {text}
    </AppText>
  );
}

const components: CalendarComponents = {
  Day: (day) => renderCell(day.text, day.isSelected),
  Month: (month) => renderCell(month.name.short, month.isSelected),
  Year: (year) => renderCell(year.text, year.isSelected),
  Weekday: (weekday) => (
    <AppText preset="tabLabel" color="textSecondary">
      {weekday.name.short}
    </AppText>
  ),
  MonthSelector: ({ text, onPress }) => (
    <TextButton label={text} onPress={onPress} preset="barTitle" color="text" />
  ),
  YearSelector: ({ year, yearRange, isOpen, onPress }) => (
    <TextButton label={isOpen ? yearRange : year} onPress={onPress} preset="barTitle" />
  ),
  IconPrev: <Icon name="back" color="primary" maxScale={1.3} />,
  IconNext: <Icon name="chevronRight" color="primary" maxScale={1.3} />,
};

interface VisitDateSheetProps {
  date: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

export function VisitDateSheet({ date, onSelect, onClose }: VisitDateSheetProps) {
  const styles = useStyles();
  return (
    <BottomSheet title="When did you eat?" onClose={onClose}>
      <ChipRow>
        {[getToday(), getDateDaysAgo(1)].map((recentDate) => (
          <ChoiceChip
            key={recentDate}
            label={formatVisitDate(recentDate)}
            isSelected={recentDate === date}
            onPress={() => onSelect(recentDate)}
          />
        ))}
      </ChipRow>
      <DateTimePicker
        mode="single"
        date={parseCalendarDate(date)}
        maxDate={new Date()}
        firstDayOfWeek={MONDAY}
        containerHeight={320}
        navigationPosition="right"
        components={components}
        onChange={(selection) => onSelect(toCalendarDate(selection.date as Date))}
        style={styles.calendar}
        styles={{
          day: styles.cell,
          month: styles.cell,
          year: styles.cell,
          selected: styles.selectedCell,
          selected_month: styles.selectedCell,
          selected_year: styles.selectedCell,
          today: styles.todayCell,
          disabled: styles.disabledCell,
          button_prev: styles.arrowButton,
          button_next: styles.arrowButton,
        }}
      />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: { marginTop: spacing.sm },
  cell: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.field },
  selectedCell: { backgroundColor: colors.primary },
  todayCell: { backgroundColor: colors.primaryTint },
  disabledCell: { opacity: 0.3 },
  arrowButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
