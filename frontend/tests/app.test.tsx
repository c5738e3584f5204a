import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';

it('opens on Welcome and explains a bad number', async () => {
  await render(<App />);
  await fireEvent.changeText(
    await screen.findByLabelText('Mobile number'),
    '0101234567',
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  expect(await screen.findByText(/too short/)).toBeOnTheScreen();
});
