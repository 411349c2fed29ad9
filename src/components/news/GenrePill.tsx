import { useTranslation } from 'react-i18next';
import type { Genre } from '@domain/news/story';
import { Pill } from '@/components/ui/Pill';

const LOOKS = {
  opinion: { tone: 'accent', icon: 'format-quote-open' },
  analysis: { tone: 'brand', icon: 'text-search' },
} as const;

export function GenrePill({ genre }: { genre: Genre }) {
  const { t } = useTranslation();
  return genre === 'report' ? null : <Pill label={t(`news.genres.${genre}`)} {...LOOKS[genre]} />;
}
