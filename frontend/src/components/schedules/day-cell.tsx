import type { CalendarDay } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Format } from '../../hooks/use-format';
import { usePalette } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Tappable } from '../ui/tappable';
import {
  boxOf,
  DAY_LOOKS,
  type DayLook,
  marksOf,
  stateMark,
} from './day-looks';

interface Props {
  day: CalendarDay;
  format: Format;
  isToday: boolean;
  isPicked: boolean;
  onPress?: () => void;
}

const PLAIN: DayLook = { ink: 'textMuted' };
const PICKED: DayLook = { ink: 'text', fill: 'sky' };

export function DayCell({
  day,
  format,
  isToday,
  isPicked,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colours = usePalette();
  const state = stateMark(day);
  const look = isPicked ? PICKED : state ? DAY_LOOKS[state] : PLAIN;
  const marks = marksOf(day);
  const name = t('common.list', {
    items: [
      format.date(day.localDate),
      ...marks.map((mark) => t(`schedules.marks.${mark}`)),
    ],
  });

  const face = (
    <View
      style={[
        styles.face,
        boxOf(look, colours),
        isPicked && { borderColor: colours.text },
      ]}
    >
      <AppText
        centred
        maxFontSizeMultiplier={1.4}
        colour={look.ink}
        bold={isToday || state === 'booked'}
        style={isToday && styles.today}
      >
        {format.number(Number(day.localDate.slice(8)))}
      </AppText>
      <View style={styles.marks}>
        {marks.map((mark) => {
          const { icon, ink } = DAY_LOOKS[mark];
          return (
            icon && (
              <Icon
                key={mark}
                name={icon}
                size={12}
                colour={look.fill ? look.ink : ink}
              />
            )
          );
        })}
      </View>
    </View>
  );
  return onPress ? (
    <Tappable aria-label={name} onPress={onPress} style={styles.cell}>
      {face}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={name} style={styles.cell}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: 0, padding: 2 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: RADIUS.box,
  },
  today: { textDecorationLine: 'underline' },
  marks: { flexDirection: 'row', height: 14 },
});
