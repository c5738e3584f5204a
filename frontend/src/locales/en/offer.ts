export const offer = {
  from: 'From',
  to: 'To',
  date: 'Date',
  time: 'Departure time',
  repeat: 'Repeat',
  repeatHint: 'Every week, without publishing again',
  car: 'Car',
  seats: 'Seats to offer',
  fuelCost: 'Total fuel cost (EGP)',
  share:
    'Each person pays {{most}} with one rider, and {{least}} when the car is full.',
  shareOfOne: 'You and your rider pay {{most}} each.',
  free: 'Riders pay nothing.',
  more: 'Notes and who can join',
  forEveryone: 'Anyone can find this ride',
  restricted: 'Only some people can find this ride',
  notes: 'Notes for riders',
  notesExample: 'No smoking. I wait five minutes.',
  publish: 'Publish trip',
  published: 'Your trip is published',
  editTitle: 'Edit trip',
  onlyThisDay:
    'This changes only {{date}}. The rest of the schedule stays as it is.',
  booked:
    'Riders keep their seats, and are told of a new time, route or car. The cost can’t rise.',
  save: 'Save changes',
  saved: 'Trip saved',
};
