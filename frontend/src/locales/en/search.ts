export const search = {
  pressForStart: 'Press and hold to set the start',
  pressForEnd: 'Press and hold to set the destination',
  when: 'When do you leave?',
  date: 'Date',
  time: 'Time',
  window: 'Earlier or later by',
  margin: '± {{duration}}',
  rides: 'Rides',
  none: 'No rides on this route yet',
  noneHint: 'A saved route can tell you when one appears.',
  widen: 'Look 2 hours either side',
};
