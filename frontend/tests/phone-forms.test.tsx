import { PortalProvider } from '@gorhom/portal';
import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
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
