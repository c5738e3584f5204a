import {
  asPreview,
  type ChangedSchedule,
  type EffectReply,
  presentSchedule,
  removeSchedule,
  type ScheduleBook,
  type ScheduleResult,
} from '@carpool/common';
import { Injectable } from '@nestjs/common';
import { type BookScope, ScheduleBooks } from './schedule-books.service.ts';

interface Target {
  driverId: string;
  /** Absent when publishing. */
  id?: string;
  alignTripIds?: string[];
}

type Change = (book: ScheduleBook) => ScheduleResult;

function scopeOf({ driverId, id, alignTripIds }: Target): BookScope {
  return {
    driverId,
    scheduleIds: id ? [id] : [],
    tripIds: alignTripIds,
    withRiders: true,
  };
}

@Injectable()
export class SchedulesService {
  constructor(private readonly books: ScheduleBooks) {}

  apply(target: Target, change: Change): Promise<ChangedSchedule> {
    return this.books.run(scopeOf(target), (book) => {
      const { schedule, effect } = change(book);
      return { ...presentSchedule(book, schedule), effect };
    });
  }

  preview(target: Target, change: Change): Promise<EffectReply> {
    return this.books.preview(scopeOf(target), (book) => ({
      effect: asPreview(change(book).effect),
    }));
  }

  remove(
    driverId: string,
    id: string,
    bothLegs?: boolean,
  ): Promise<EffectReply> {
    return this.books.run(scopeOf({ driverId, id }), (book) => ({
      effect: removeSchedule(book, driverId, id, bothLegs),
    }));
  }
}
