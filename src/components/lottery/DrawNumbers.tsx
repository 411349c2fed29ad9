import { useTranslation } from 'react-i18next';
import { cubanNumbers, type Draw, type Region } from '@domain/lottery/draws';
import { Row } from '@/components/ui/Layout';
import { Balls } from './Balls';

const digitsOf = (pick: string | undefined, length: number) =>
  Array.from({ length }, (_, place) => pick?.[place]);

export function DrawNumbers({ draw, region }: { draw: Draw; region: Region }) {
  const { t } = useTranslation();
  if (region === 'florida') {
    return (
      <>
        <Balls name="Pick 3" numbers={digitsOf(draw.pick3, 3)} />
        <Balls name="Pick 4" numbers={digitsOf(draw.pick4, 4)} />
        <Balls name="Fireball" numbers={[draw.fireball]} isFeatured />
      </>
    );
  }
  const { centena, fijo, corridos } = cubanNumbers(draw);
  return (
    <>
      <Balls name={t('lottery.fijo')} numbers={[fijo]} size={108} isFeatured />
      <Row gap={28} align="flex-end">
        <Balls name={t('lottery.centena')} numbers={[centena]} size={66} />
        <Balls name={t('lottery.corridos')} numbers={corridos} size={66} />
      </Row>
    </>
  );
}
