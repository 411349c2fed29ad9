import { useTranslation } from 'react-i18next';
import type { Picking } from './options';
import { Segmented } from './Segmented';

interface Props<Days> extends Omit<Picking<Days>, 'options'> {
  ranges: readonly Days[];
}

/** Picks how many days a chart looks back. */
export function DayRanges<Days extends number>({ ranges, value, onChange }: Props<Days>) {
  const { t } = useTranslation();
  const labelOf = (count: number) => t('common.days', { count });
  const options = ranges.map((days) => ({ value: days, label: labelOf(days) }));
  return <Segmented options={options} value={value} onChange={onChange} />;
}
