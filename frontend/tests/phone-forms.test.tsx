import { PortalProvider } from '@gorhom/portal';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { DateTimeField } from '../src/components/form/date-time-field';
import { TextField } from '../src/components/form/text-field';
import { AppText } from '../src/components/ui/app-text';
import { Sheet } from '../src/components/ui/sheet';
import '../src/services/i18n';
import { useSettings } from '../src/stores/settings.store';

jest.useFakeTimers();

it('puts the screen’s keyboard away when a sheet opens', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const form = (isOpen) => (
    <PortalProvider>
      <Sheet isOpen={isOpen} title="When" onClose={() => {}} />
    </PortalProvider>
  );
  await render(form(false));
  expect(dismiss).not.toHaveBeenCalled();
  await screen.rerender(form(true));
  await screen.rerender(form(true));
  expect(dismiss).toHaveBeenCalledTimes(1);
});

it.each([
  [
    'date',
    '2027-01-10',
    { min: '2027-01-09', max: '2027-02-01' },
    '2027-01-31',
  ],
  ['time', '07:30', {}, '23:55'],
])(
  'picks a %s on the phone’s own clock, whatever its zone',
  async (mode, value, range, picked) => {
    const onChange = jest.fn();
    await render(
      <PortalProvider>
        <DateTimeField label="When" {...{ mode, value, onChange }} {...range} />
      </PortalProvider>,
    );
    await fireEvent.press(screen.getByHintText('When'));
    const picker =
      Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
    const [given] = picker.mock.lastCall;
    const { value: shown, minimumDate, maximumDate } = given;
    expect([
      given.mode,
      minimumDate?.getDate(),
      maximumDate?.getDate(),
    ]).toEqual(mode === 'date' ? [mode, 9, 1] : [mode, undefined, undefined]);
    expect(String(shown)).toContain(mode === 'date' ? 'Jan 10 2027' : '07:30');
    given.onValueChange({}, new Date(2027, 0, 31, 23, 55));
    expect(onChange).toHaveBeenCalledWith(picked);
  },
);

it('keeps a wrapping field to one line of text', async () => {
  const onChangeText = jest.fn();
  await render(<TextField wraps label="Address" onChangeText={onChangeText} />);
  const input = screen.getByLabelText('Address');
  expect(input.props).toMatchObject({ multiline: true, blurOnSubmit: true });
  await fireEvent.changeText(input, 'Road 9\r\nMaadi');
  expect(onChangeText).toHaveBeenCalledWith('Road 9 Maadi');
});

// React Native's native code mirrors a text's `left`, but takes an input's as it is.
it('aligns Arabic texts and inputs to the right, and a phone number to the left', async () => {
  useSettings.setState({ language: 'ar' });
  await render(
    <>
      <AppText>أهلا</AppText>
      <TextField label="الاسم" />
      <TextField label="الرقم" ltr />
    </>,
  );
  expect(screen.getByText('أهلا')).toHaveStyle({ textAlign: 'left' });
  expect(screen.getByLabelText('الاسم')).toHaveStyle({ textAlign: 'right' });
  expect(screen.getByLabelText('الرقم')).toHaveStyle({ textAlign: 'left' });
});
