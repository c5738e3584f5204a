import type { Instant, LocalDate } from '../core/calendar.ts';
import type { Offer } from '../trips/records.ts';
import type { TripVehicle } from '../vehicles/vehicle.ts';
import type { Timetable } from './timetable.ts';

export interface ScheduleRecord extends Offer, Timetable {
  id: string;
  vehicleId: string;
  /** The copy that new trips get. It follows changes to the vehicle. */
  vehicle: TripVehicle;
  pairedScheduleId: string | null;
  isReturn: boolean;
  pairedDayShift: number;
  /** The day from which a top-up is due. Null once there is nothing left to do. */
  topUpOn: LocalDate | null;
  /** The end date that its driver needs no more reminding of. */
  remindedOf: LocalDate | null;
  createdAt: Instant;
}
