import type { TimeOverride } from '@carpool/common';
import { Stack } from '../stack';
import { EditScheduleScreen } from './edit-schedule-screen';
import { ScheduleDetailScreen } from './schedule-detail-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ScheduleDetail: { scheduleId: string };
      /** `timesOnly` shows just the weekday times and dated changes. A `preset` is a dated change to start with. */
      EditSchedule: {
        scheduleId: string;
        timesOnly?: boolean;
        preset?: TimeOverride;
      };
    }
  }
}

export const schedulesStack = (
  <Stack.Group>
    <Stack.Screen name="ScheduleDetail" component={ScheduleDetailScreen} />
    <Stack.Screen name="EditSchedule" component={EditScheduleScreen} />
  </Stack.Group>
);
