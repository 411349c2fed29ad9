import { useTranslation } from 'react-i18next';
import type { Currency, InformalRates, LatestRate } from '@domain/rates/rates';
import { useFormat } from '@/hooks/useFormat';

export function useRateWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const size = (change: number) => format.percent(Math.abs(change), 2);
  const money = (amount: number) => format.number(amount, 2).replace(/[.,]00$/, '');
  return {
    money,
    /** elTOQUE's terms ask for its name beside its figures. Sample figures never carry it. */
    credit: ({ isSample }: InformalRates) => t(isSample ? 'rates.sample' : 'rates.byElToque'),
    signed: (change: number) => (change === 0 ? '' : change > 0 ? '+' : '−') + size(change),
    /** A whole sentence, for screen readers. */
    spoken(currency: Currency, rate: LatestRate | null): string {
      if (!rate) return `${currency}: ${t('rates.noFigure')}`;
      const price = t('rates.price', { currency, cup: money(rate.cup) });
      if (!rate.change) return price;
      return `${price}, ${t(rate.change > 0 ? 'rates.rose' : 'rates.fell', { percent: size(rate.change) })}`;
    },
  };
}
