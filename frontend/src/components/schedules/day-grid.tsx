import {
  type CalendarDay,
  type DateRange,
  isInRange,
  type LocalDate,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { usePalette } from '../../styles/theme';
import { SPACE } from '../../styles/tokens';
import { columnOf } from '../../utils/commutes';
import { WEEK } from '../../utils/format';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { DayCell } from './day-cell';
import { boxOf, DAY_LOOKS, type DayMark, marksOf } from './day-looks';

interface Props {
  /** Consecutive days. */
  days: CalendarDay[];
  today: LocalDate;
  picked?: DateRange;
  /** What a tap on the day does, if anything. */
  actionFor?: (day: CalendarDay) => (() => void) | undefined;
}

function toWeeks(days: CalendarDay[]): (CalendarDay | undefined)[][] {
  const blanks = days[0] ? columnOf(days[0].localDate) : 0;
  const length = Math.ceil((blanks + days.length) / WEEK.length);
  return Array.from({ length }, (_, week) =>
    WEEK.map((_day, column) => days[week * WEEK.length + column - blanks]),
  );
}

/** Explains the marks that are in view, and no others. */
function Legend({ days }: { days: CalendarDay[] }): ReactElement {
  const { t } = useTranslation();
  const colours = usePalette();
  const used = days.flatMap(marksOf);
  const marks = (Object.keys(DAY_LOOKS) as DayMark[]).filter((mark) =>
    used.includes(mark),
  );
  return (
    <Row wrap gap="xs" aria-hidden>
      {marks.map((mark) => {
        const look = DAY_LOOKS[mark];
        return (
          <Row key={mark} gap="xs" style={styles.legendItem}>
            <View style={[styles.swatch, boxOf(look, colours)]}>
              {look.icon && (
                <Icon name={look.icon} size={12} colour={look.ink} />
              )}
            </View>
            <AppText variant="caption">{t(`schedules.marks.${mark}`)}</AppText>
          </Row>
        );
      })}
    </Row>
  );
}

/** Weeks from Saturday to Friday, for a card. It mirrors in Arabic. */
export function DayGrid({
  days,
  today,
  picked,
  actionFor,
}: Props): ReactElement {
  const format = useFormat();
  return (
    <Column>
      <View style={styles.grid}>
        <Row gap="none" aria-hidden>
          {WEEK.map((weekday) => (
            <AppText
              key={weekday}
              grow
              centred
              variant="caption"
              numberOfLines={1}
              allowFontScaling={false}
            >
              {format.weekday(weekday)}
            </AppText>
          ))}
        </Row>
        {toWeeks(days).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  day={day}
                  format={format}
                  isToday={day.localDate === today}
                  isPicked={
                    picked !== undefined && isInRange(day.localDate, picked)
                  }
                  onPress={actionFor?.(day)}
                />
              ) : (
                <View key={column} style={styles.blank} />
              ),
            )}
          </View>
        ))}
      </View>
      <Legend days={days} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // It reaches into the card's padding, so that seven thumb-sized days fit a small phone.
  grid: { marginHorizontal: -SPACE.s },
  week: { flexDirection: 'row' },
  blank: { flex: 1, padding: 2 },
  legendItem: { marginEnd: SPACE.s },
  swatch: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
  },
});
