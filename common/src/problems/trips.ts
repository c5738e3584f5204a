/** Why a request closed. Acting on it again is refused with the same code. */
const closedRequestProblems = {
  declined: [409, 'The driver declined this request.'],
  rider_cancelled: [409, 'The rider cancelled this request.'],
  removed: [409, 'The driver took this seat back.'],
  trip_cancelled: [409, 'The driver cancelled this trip.'],
  trip_full: [409, 'This trip is full.'],
  trip_departed: [409, 'The departure time has passed.'],
  trip_ended: [409, 'This trip has ended.'],
  booked_elsewhere: [409, 'The rider got a seat on another trip.'],
  standing_seat_ended: [409, 'The standing seat was ended.'],
  // Says nothing of the cause, which may be a block.
  unavailable: [409, 'This seat is no longer available.'],
} as const;

export type RequestReason = keyof typeof closedRequestProblems;

export const tripProblems = {
  ...closedRequestProblems,
  unknown_vehicle: [404, 'Choose one of your cars.'],
  unknown_circle: [404, 'Choose circles that you belong to.'],
  more_seats_than_vehicle: [400, 'This car’s seats number only {{max}}.'],
  same_start_and_end: [400, 'Choose a destination away from the start.'],
  women_drivers_only: [400, 'Only a woman can offer a women-only ride.'],
  schedule_date_fixed: [400, 'A scheduled trip stays on its own date.'],
  pickup_too_far: [400, 'Choose a pickup within 2 km of the trip’s start.'],
  seats_already_taken: [409, 'Seats cannot drop below the {{min}} taken.'],
  cost_cannot_rise: [409, 'The cost cannot rise once a seat is booked.'],
  move_double_books: [409, 'Already booked near that time: {{names}}.'],
  trip_already_started: [409, 'This trip has already started.'],
  trip_not_started: [409, 'This trip has not started yet.'],
  too_early_to_start: [409, 'A trip starts from 30 minutes before its time.'],
  another_trip_active: [409, 'End your active trip first.'],
  own_trip: [409, 'You are driving this trip.'],
  already_requested: [409, 'There is already a request for this trip.'],
  asked_too_often: [409, 'You cannot ask for this trip again.'],
  not_enough_seats: [409, 'Not enough seats are free. Left: {{free}}.'],
  rider_double_booked: [409, 'Another seat is held at about this time.'],
  already_accepted: [409, 'This request was already accepted.'],
  already_picked_up: [409, 'This rider was already picked up.'],
  not_accepted: [409, 'This request has not been accepted.'],
  too_late_to_reopen: [409, 'It is too late to undo this decline.'],
} as const;
