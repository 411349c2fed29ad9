import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EVENT_CATEGORIES,
  EVENT_PERIODS,
  type EventCategory,
  type EventPeriod,
} from '@domain/events/event';
import { EventCard } from '@/components/events/EventCard';
import { Chips } from '@/components/ui/Chips';
import { Fab } from '@/components/ui/Fab';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useEvents, useReadersDay } from '@/hooks/events/useEvents';
import { useCan } from '@/hooks/useAccess';
import type { ScreenProps } from '@/navigation/route';

export function EventsScreen({ navigation }: ScreenProps<'Events'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const [category, setCategory] = useState<EventCategory | null>(null);
  const events = useEvents(period, category);
  const today = useReadersDay();
  const isStaff = useCan('moderate');
  const categories = [null, ...EVENT_CATEGORIES].map((value) => ({
    value,
    label: t(`events.categories.${value ?? 'all'}`),
  }));
  const lookElsewhere = category
    ? { label: t('events.allCategories'), onPress: () => setCategory(null) }
    : {
        label: t(`events.${period}.elsewhere`),
        onPress: () => setPeriod(period === 'upcoming' ? 'recent' : 'upcoming'),
      };
  return (
    <Screen
      title={t('events.title')}
      read={events}
      scroll={false}
      below={
        <>
          <Segmented
            options={EVENT_PERIODS.map((value) => ({ value, label: t(`events.${value}.name`) }))}
            value={period}
            onChange={setPeriod}
          />
          <Chips options={categories} value={category} onChange={setCategory} />
        </>
      }
    >
      <PagedList
        key={`${period} ${category}`}
        read={events}
        renderItem={(event) => (
          <EventCard
            event={event}
            today={today}
            onEdit={
              isStaff ? () => navigation.navigate('EditEvent', { eventId: event.id }) : undefined
            }
          />
        )}
        empty={{
          icon: 'calendar-blank-outline',
          title: t(`events.${period}.empty`),
          message: t(category ? 'events.noneInCategory' : 'events.none'),
          action: lookElsewhere,
        }}
      />
      {isStaff && <Fab label={t('events.add')} onPress={() => navigation.navigate('NewEvent')} />}
    </Screen>
  );
}
