// Karim drives Mona from Maadi, in the API's shapes.
const NOW = Date.parse('2027-01-10T05:10Z');
const person = (id, displayName, gender) => ({
  id,
  displayName,
  gender,
  tripsCompleted: 0,
  language: 'en',
  theme: 'system',
});
const KARIM = person('karim', 'Karim', 'male');
const MONA = person('mona', 'Mona', 'female');
const north = (metres) => ({ lat: 29.96 + metres / 111_195, lng: 31.257 });
const SEAT = {
  id: 'seat',
  passenger: MONA,
  seats: 1,
  status: 'accepted',
  pickup: { ...north(0), address: 'Maadi' },
};

const tripOf = (fields) => ({
  id: 'trip',
  driverId: KARIM.id,
  driver: KARIM,
  vehicle: {
    make: 'Kia',
    model: 'Rio',
    colour: 'Red',
    seats: 4,
    plateLetters: 'بطص',
    plateDigits: '1234',
  },
  fromLat: 29.96,
  fromLng: 31.257,
  fromAddress: 'Maadi',
  toLat: 30.071,
  toLng: 31.02,
  toAddress: 'Smart Village',
  departAt: '2027-01-10T05:30:00.000Z',
  localDate: '2027-01-10',
  localTime: '07:30',
  seats: 3,
  seatsTaken: 1,
  circleIds: [],
  costShare: 60,
  status: 'active',
  startedAt: new Date(NOW).toISOString(),
  ...fields,
});

const noticeOf = (fields) => ({
  id: 'notice',
  kind: 'request_accepted',
  tripId: 'trip',
  actor: KARIM,
  createdAt: new Date(NOW).toISOString(),
  localDate: '2027-01-10',
  localTime: '07:30',
  fromAddress: 'Maadi',
  toAddress: 'Smart Village',
  ...fields,
});

module.exports = { NOW, KARIM, MONA, SEAT, north, tripOf, noticeOf };
