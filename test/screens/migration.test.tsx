import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { showScreen } from '@test/support/screens';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

const documents = {
  'users/me/quizAttempts/first': {
    version: '2025',
    senior: false,
    score: 19,
    total: 20,
    missed: [124],
    takenAt: Date.now(),
  },
};

test.each([
  ['Migration', undefined, 'Directorio de cortes'],
  ['Courts', undefined, 'Phoenix'],
  ['Court', { courtId: 'louisville' }, /no da su dirección/],
  ['CivicsStudy', { version: '2025' }, 'A republic'],
  ['CivicsQuiz', undefined, 'No hay un simulacro en marcha'],
  ['MemoryLaw', undefined, 'Ya no se admiten solicitudes nuevas'],
  ['Recipes', undefined, 'Ropa vieja'],
  ['Recipe', { recipeId: 'flan-de-leche' }, '¾ taza de azúcar'],
  ['Court', { courtId: 'atlantis' }, 'No lo encontramos'],
  ['CivicsStudy', { version: '1999' }, 'No lo encontramos'],
  ['CookMode', { recipeId: 'sushi' }, 'No lo encontramos'],
])('%s with %j shows %s', async (name, params, text) => {
  await showScreen(name, { params });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a court is dialled with its country code, so that it works from abroad', async () => {
  await showScreen('Court', { params: { courtId: 'miami' } });
  await press('Llamar a la corte');
  expect(openURL).toHaveBeenCalledWith('tel:+1-305-789-4221');
  expect(screen.getByText(/de 8:00 a.*m\. a 4:30 p.*m\./)).toBeOnTheScreen();
  expect(screen.queryByText(/Sin confirmar/)).toBeNull();
});

test('a past attempt opens on its mistakes, which can be practised', async () => {
  await showScreen('Citizenship', { as: 'member', documents });
  await press(/19 de 20/);
  await press('Practicar este fallo');
  await press(/Out of many, one/, 'radio');
  expect(await screen.findByText('¡Correcto!')).toBeOnTheScreen();
});

test('a paused timer stays in sight on the next step', async () => {
  await showScreen('CookMode', { params: { recipeId: 'flan-de-leche' } });
  await press('Iniciar temporizador');
  await press('Pausar');
  await press('Siguiente');
  expect(await screen.findByText(/^Paso 1 · [78]:\d\d$/)).toBeOnTheScreen();
});
