import { screen } from '@testing-library/react-native';

import { Text } from '../../components';
import { pressButton } from '../support/actions';
import { renderScreen } from '../support/renderScreen';

test('a render error shows the recovery screen, whose retry renders the screen again', async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  await renderScreen(function FailingScreen() {
    if (shouldThrow) throw new Error('thrown by the test');
    return <Text>Recovered</Text>;
  });
  await screen.findByText('Something went wrong');

  shouldThrow = false;
  await pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
