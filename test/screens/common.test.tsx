import { screen } from '@testing-library/react-native';
import { showScreen } from '@test/support/screens';

test('an unknown link says so and leads home', async () => {
  await showScreen('NotFound');
  expect(await screen.findByRole('button', { name: 'Ir al inicio' })).toBeOnTheScreen();
});
