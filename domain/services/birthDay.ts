import { refuseInput } from '../api/problem';
import { day, line } from '../common/schemas';

const EARLIEST_YEAR = 1900;

/** Year, month and day joined by dashes, as the form's three boxes hold them: "1985-3-7". */
export const birthDay = line(0, 20).transform((typed, context) => {
  const [year = '', month = '', date = ''] = typed.split('-').map((part) => part.trim());
  if (year.length !== 4 || !month || !date) return refuseInput(context, 'birthDayIncomplete');
  const padded = `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  const isPossible =
    day.safeParse(padded).success &&
    Number(year) >= EARLIEST_YEAR &&
    Date.parse(padded) < Date.now();
  return isPossible ? padded : refuseInput(context, 'birthDayImpossible');
});
