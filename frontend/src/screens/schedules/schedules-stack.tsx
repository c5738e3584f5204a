import { Stack } from '../stack';
import { EditScheduleScreen } from './edit-schedule-screen';
import { ScheduleDetailScreen } from './schedule-detail-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ScheduleDetail: { scheduleId: string };
      /** `timesOnly` shows just the weekday times and dated changes. */
      EditSchedule: { scheduleId: string; timesOnly?: boolean };
    }
  }
}

export const schedulesStack = (
  <Stack.Group>
    <Stack.Screen name="ScheduleDetail" component={ScheduleDetailScreen} />
    <Stack.Screen name="EditSchedule" component={EditScheduleScreen} />
  </Stack.Group>
);
