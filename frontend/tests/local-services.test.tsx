import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import { reportFailedCall } from '../src/services/crash-reports';

jest.mock('../src/services/crash-reports', () => ({
  reportFailedCall: jest.fn(),
  reportError(error) {
    throw error;
  },
}));

// A Sunday, 07:10 in Cairo.
jest.useFakeTimers({ now: Date.parse('2027-01-10T05:10Z') });
process.env.EXPO_PUBLIC_SERVICES = 'local';
const { App } = jest.requireActual('../src/App');
const user = userEvent.setup();

/** Lets replies and animations finish. The stand-ins refuse any call that they don't serve. */
async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(400));
  await act(() => jest.advanceTimersByTimeAsync(400));
  expect(reportFailedCall.mock.calls).toEqual([]);
}

/** By label or by text. The last is the one on top. */
function find(name) {
  const found = [
    ...screen.queryAllByText(name),
    ...screen.queryAllByLabelText(name),
  ].at(-1);
  if (found) return found;
  const shown = screen.queryAllByText(/./).map(({ children }) => children);
  throw new Error(`No ${name} among: ${shown.join(' | ')}`);
}

const see = (...names) => names.forEach(find);

async function press(...names) {
  for (const name of names) {
    await user.press(find(name));
    await settle();
  }
}

async function fill(fields) {
  for (const [label, text] of Object.entries(fields))
    await fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Through the platform's picker, which gives a date on the phone's own clock. */
async function pick(label, picked) {
  await user.press(screen.getByHintText(label));
  await settle();
  const picker =
    Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  await act(() => picker.mock.lastCall[0].onValueChange({}, new Date(picked)));
  if (Platform.OS === 'ios') await press('Done');
}

async function signIn(number) {
  await fill({ 'Mobile number': number });
  await press('Send code');
  await fill({ Code: '000000' });
  await settle();
}

async function signUp(number, name, gender) {
  await signIn(number);
  await fill({ Name: name });
  await press(gender, 'Save and continue');
  see(`Hello, ${name}`);
}

async function chooseEnds(from, to) {
  for (const [field, place] of [
    [from, 'Maadi'],
    [to, 'Smart Village'],
  ]) {
    await press(field);
    await fill({ 'Search for a place': place.toLowerCase() });
    await settle();
    await press(place);
  }
}

async function publishTripAndSchedule() {
  await press('Driver', 'Offer a ride', 'Add a car');
  await fill({ Make: 'Kia', Model: 'Rio', Colour: 'Red', Plate: 'بطص١٢٣٤' });
  await press('Save car');
  await chooseEnds(/^From:/, /^To:/);
  await pick('Date', '2027-01-10T12:00');
  await pick('Departure time', '2000-01-15T07:35');
  await fill({ 'Total fuel cost (EGP)': '120' });
  await press('Publish trip');
  see(/^Today, 7:35\sAM/, '120 EGP');

  await press('Offer a ride');
  await chooseEnds(/^From:/, /^To:/);
  await press('Repeat');
  await pick('Departure time', '2000-01-15T17:00');
  await pick('End date', '2027-01-31T12:00');
  await fill({ 'Total fuel cost (EGP)': '90' });
  await press('Publish schedule');
  see(/Sun–Thu at 5:00\sPM/, 'Until Sun 31 Jan');

  await press('Edit schedule');
  await pick('Departure time', '2000-01-15T16:00');
  await press('Save changes');
  see(/Sun–Thu at 4:00\sPM/);
  await press('Pause', 'Pause', 'Resume', 'Back');
  see(/^Tomorrow, 4:00\sPM/);
}

async function findAndRequest() {
  await press('Find a ride');
  await chooseEnds('Where from?', 'Where to?');
  see('Karim', 'Male');
  await press(/7:35\sAM/, 'Request seat', 'Send request');
  see('Waiting');
  await press('Save this route', 'Save route', 'Back', 'Back');
  await press('My Trips', 'Active', 'Past', 'Saved', 'Routes');
  await press(/Maadi → Smart Village/, 'Back');
}

async function acceptAndDrive() {
  await press('Driver', /^Notifications/);
  see('Mona asked for a seat');
  await press('Back', 'Requests', 'Accept Mona', /^Accepted/);
  see('Mona');
  await press('History', 'Schedules');
  see(/Sun–Thu/);
  await press('My Trips');
  see('60 EGP', /1 of \d seats taken/);
  await press(/7:35\sAM/, 'Start trip', 'Picked up Mona');
  see('In the car');
  await press('End trip', 'End trip');
  see('This trip has ended');
}

it('books a seat and runs the trip with no server', async () => {
  await render(<App />);
  await settle();
  await signUp('1', 'Karim', 'Male');
  await publishTripAndSchedule();
  await press('Home', 'Settings', 'Vehicles');
  see('Kia Rio');
  await press('Back', 'Sign out', 'Sign out');

  await signUp('2', 'Mona', 'Female');
  await findAndRequest();
  await press('Settings', 'Sign out', 'Sign out');

  await signIn('1');
  await acceptAndDrive();
}, 120_000);
