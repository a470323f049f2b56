import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

test('a crash is reported and explained, and the screens can be started again', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const onCrash = jest.fn();
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Out of order');
    return <Text>Working</Text>;
  }

  render(
    <ErrorBoundary onCrash={onCrash}>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(screen.getByText(/Out of order/)).toBeOnTheScreen();
  expect(onCrash).toHaveBeenCalledTimes(1);

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Working')).toBeOnTheScreen();
});
