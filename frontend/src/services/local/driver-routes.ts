import {
  changeVehicle,
  checkRoomFor,
  checkVehicleUnused,
  editSchedule,
  offerFields,
  presentSchedule,
  presentVehicle,
  publishSchedule,
  type ScheduleBook,
  scheduleFields,
  type ScheduleResult,
  vehicleFields,
  type VehicleInput,
  type VehicleRecord,
} from '@carpool/common';
import type { Call, Routes } from './route';

const SCHEDULE_FIELDS = { ...offerFields, ...scheduleFields };

function ownVehicles({ memory, me }: Call): VehicleRecord[] {
  return [...memory.vehicles.values()].filter(
    ({ ownerId }) => ownerId === me.id,
  );
}

function saveVehicle({ memory }: Call, vehicle: VehicleRecord): unknown {
  memory.vehicles.set(vehicle.id, vehicle);
  return presentVehicle(vehicle);
}

function changeSchedule(
  { memory }: Call,
  rule: (book: ScheduleBook) => ScheduleResult,
): unknown {
  return memory.change((book) => {
    const { schedule, effect } = rule(book);
    return { ...presentSchedule(book, schedule), effect };
  });
}

export const driverRoutes: Routes = {
  'GET /vehicles': (call) => ({ items: ownVehicles(call).map(presentVehicle) }),
  'POST /vehicles': (call) => {
    const { memory, me } = call;
    checkRoomFor('vehicles', ownVehicles(call).length);
    const input = call.input<VehicleInput>(vehicleFields);
    return saveVehicle(call, {
      ...input,
      id: memory.newId(),
      ownerId: me.id,
      createdAt: memory.now(),
    });
  },
  'PATCH /vehicles/:id': (call) =>
    saveVehicle(
      call,
      call.memory.change((book) =>
        changeVehicle(book, call.me.id, call.id, call.input(vehicleFields)),
      ),
    ),
  'DELETE /vehicles/:id': ({ memory, me, id }) => {
    const vehicle = checkVehicleUnused(memory.open(), me.id, id);
    memory.vehicles.delete(id);
    return presentVehicle(vehicle);
  },

  'GET /schedules': ({ memory, me }) => {
    const book = memory.open();
    const own = book.schedules().filter(({ driverId }) => driverId === me.id);
    return { items: own.map((schedule) => presentSchedule(book, schedule)) };
  },
  'GET /schedules/:id': ({ memory, me, id }) => {
    const book = memory.open();
    return presentSchedule(book, book.ownSchedule(me.id, id));
  },
  'POST /schedules': (call) =>
    changeSchedule(call, (book) =>
      publishSchedule(book, call.me.id, call.input(SCHEDULE_FIELDS)),
    ),
  'PATCH /schedules/:id': (call) =>
    changeSchedule(call, (book) =>
      editSchedule(book, call.me.id, call.id, call.input(SCHEDULE_FIELDS)),
    ),
};
