export const home = {
  greeting: 'Hello, {{name}}',
  role: 'Role',
  passenger: 'Passenger',
  driver: 'Driver',
  nextTrip: 'Next trip',
  underWay: 'Under way',
  noNextTrip: 'Nothing planned yet. Your next trip will show here.',
};
