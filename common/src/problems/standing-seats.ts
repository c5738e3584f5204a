export const standingSeatProblems = {
  not_schedule_weekdays: [400, 'Choose days on which this schedule runs.'],
  no_return_leg: [400, 'There is no return leg on these days.'],
  standing_seat_exists: [409, 'You already asked for a seat on this schedule.'],
  standing_seat_asked_too_often: [409, 'You cannot ask for this seat again.'],
  weekday_full: [
    409,
    'Regular riders leave too few seats on some of these days.',
  ],
  seats_held_by_regulars: [
    409,
    'Seats cannot drop below the {{min}} that regular riders hold.',
  ],
  needs_confirming: [409, 'The new cost or route is yet to be confirmed.'],
  terms_changed: [409, 'The schedule changed again. Check it once more.'],
  trip_differs: [409, 'This day’s cost or route is not the agreed one.'],
} as const;
