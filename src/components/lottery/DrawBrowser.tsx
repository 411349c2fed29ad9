import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayIn, type Day } from '@domain/common/time';
import { latestSlot, SLOTS, type LotteryDay, type Region, type Slot } from '@domain/lottery/draws';
import { FLORIDA } from '@domain/lottery/schedule';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ReadView } from '@/components/ui/ReadView';
import { Segmented } from '@/components/ui/Segmented';
import { Bone } from '@/components/ui/Skeleton';
import { useLotteryDay } from '@/hooks/lottery/useLottery';
import { useNow } from '@/hooks/useNow';
import { DayPicker } from './DayPicker';
import { DRAW_CARD_HEIGHT, DrawCard } from './DrawCard';

interface Props {
  region: Region;
  firstDay: Day;
  latest: LotteryDay;
}

export function DrawBrowser({ region, firstDay, latest }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  // Until the reader chooses, the screen follows the newest result as it arrives.
  const [chosen, setChosen] = useState<{ day: Day; slot: Slot }>();
  const { day, slot } = chosen ?? { day: latest.day, slot: latestSlot(latest) };
  const read = useLotteryDay(day, latest);
  return (
    <>
      <Card>
        <DayPicker
          day={day}
          firstDay={firstDay}
          today={dayIn(FLORIDA, now)}
          onChange={(next) => setChosen({ day: next, slot })}
        />
        <Segmented
          options={SLOTS.map((value) => ({ value, label: t(`lottery.slots.${value}`) }))}
          value={slot}
          onChange={(next) => setChosen({ day, slot: next })}
        />
      </Card>
      <ReadView read={read} skeleton={<Bone height={DRAW_CARD_HEIGHT} />}>
        {(results) => <DrawCard results={results} slot={slot} region={region} now={now} />}
      </ReadView>
      <Callout message={t(`lottery.about.${region}`)} />
    </>
  );
}
