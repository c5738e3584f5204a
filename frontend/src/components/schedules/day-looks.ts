import type { CalendarDay, DayState } from '@carpool/common';
import type { ViewStyle } from 'react-native';
import type { ColourName, Palette } from '../../styles/tokens';
import type { IconName } from '../ui/icon';

/** All that a calendar says about a day. A day has one state, and may be changed or a holiday besides. */
export type DayMark = Exclude<DayState, 'past' | 'off'> | 'changed' | 'holiday';

export interface DayLook {
  ink: ColourName;
  icon?: IconName;
  fill?: ColourName;
  isDashed?: boolean;
}

/** In the legend's order. Each differs by more than its colour. */
export const DAY_LOOKS: Record<DayMark, DayLook> = {
  booked: { ink: 'onAccent', icon: 'people', fill: 'primary' },
  empty: { ink: 'text', icon: 'car-outline', fill: 'sageSelected' },
  later: { ink: 'text', isDashed: true },
  skipped: { ink: 'placeholder', icon: 'close', fill: 'field' },
  paused: { ink: 'placeholder', icon: 'pause', fill: 'field' },
  changed: { ink: 'text', icon: 'time' },
  holiday: { ink: 'danger', icon: 'flag' },
};

export function stateMark({ state }: CalendarDay): DayMark | undefined {
  return state === 'past' || state === 'off' ? undefined : state;
}

export function marksOf(day: CalendarDay): DayMark[] {
  const state = stateMark(day);
  const marks: DayMark[] = state ? [state] : [];
  if (state && day.changed) marks.push('changed');
  if (day.holiday) marks.push('holiday');
  return marks;
}

export function boxOf(
  { fill, isDashed }: DayLook,
  colours: Palette,
): ViewStyle {
  return {
    backgroundColor: fill && colours[fill],
    borderWidth: 1,
    borderStyle: isDashed ? 'dashed' : 'solid',
    borderColor: isDashed ? colours.controlBorder : 'transparent',
  };
}
