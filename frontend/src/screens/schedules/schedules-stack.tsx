import { Stack } from '../stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ScheduleDetail: { scheduleId: string };
    }
  }
}

export const schedulesStack = <Stack.Group>{null}</Stack.Group>;
