import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dayIn, HAVANA, shiftDay } from '@domain/common/time';
import { showScreen } from '@test/support/screens';

const today = dayIn(HAVANA, Date.now());
const documents = {
  'rates/board': {
    informal: {
      lastDay: today,
      asOf: Date.now(),
      series: { USD: '905,910', EUR: '990', MLC: '' },
      isSample: false,
    },
  },
  'lottery/summary': {
    isEnabled: true,
    results: {
      firstDay: '2026-01-01',
      latest: { day: '2026-07-16', isSample: false, night: { pick3: '800', pick4: '4276' } },
    },
  },
  'lotteryDays/2026-07-04': { day: '2026-07-04', isSample: false, night: { pick3: '007' } },
  'events/feria': {
    title: 'Feria del libro',
    day: shiftDay(today, 3),
    category: 'culture',
    place: 'Tampa',
    url: 'https://example.org/feria',
    source: 'staff',
    status: 'visible',
    isSample: false,
  },
};

test('Tools gives each tile its live line', async () => {
  await showScreen('Tools', { documents });
  expect(await screen.findByText(/USD a 910 CUP\s+según elTOQUE/)).toBeOnTheScreen();
  expect(await screen.findByText(/Noche: 00\s·\s42\s·\s76/)).toBeOnTheScreen();
  expect(await screen.findByText('1 en los próximos 7 días')).toBeOnTheScreen();
});

test('Exchange converts at the informal rate', async () => {
  await showScreen('Exchange', { documents });
  fireEvent.changeText(await screen.findByLabelText('Cantidad en USD'), '1500,5');
  expect(screen.getByLabelText('Cantidad en CUP')).toHaveDisplayValue('1.365.455');
  expect(screen.getByRole('radio', { name: 'MLC: Sin dato' })).toBeOnTheScreen();
});

test.each([
  ['Exchange', 'Aún no hay tasas'],
  ['Lottery', 'Aún no hay resultados'],
  ['Events', 'No hay eventos próximos'],
])('%s says so before any data has come in', async (name, title) => {
  await showScreen(name);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('Lottery takes a day from the phone’s calendar', async () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await showScreen('Lottery', { documents });
  fireEvent.press(await screen.findByLabelText('Elige una fecha: 16 jul 2026'));
  const calendar =
    Platform.OS === 'android'
      ? openDialog.mock.lastCall[0]
      : screen.UNSAFE_getByProps({ display: 'inline' }).props;
  await act(async () => calendar.onValueChange({}, new Date(2026, 6, 4, 23, 59)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Listo'));
  expect(await screen.findByLabelText('Fijo: 07')).toBeOnTheScreen();
});

test('Events leads staff to an event’s form, filled in', async () => {
  await showScreen('Events', { documents, as: 'staff' });
  fireEvent.press(await screen.findByLabelText('Editar: Feria del libro'));
  expect(await screen.findByLabelText('Lugar y hora')).toHaveDisplayValue('Tampa');
});

test('a new event names each missing field', async () => {
  await showScreen('NewEvent', { as: 'staff' });
  fireEvent.press(await screen.findByRole('button', { name: 'Publicar' }));
  expect(await screen.findAllByText('Completa este campo.')).toHaveLength(4);
});
