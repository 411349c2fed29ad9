import type { TFunction } from 'i18next';
import type { EmptyStateProps } from '@/components/ui/EmptyState';

/** What a staff queue shows when nothing waits in it. */
export function caughtUp(t: TFunction, message: string): EmptyStateProps {
  return { icon: 'check-all', tone: 'success', title: t('moderation.queue.emptyTitle'), message };
}
