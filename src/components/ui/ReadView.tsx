import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { problemOf } from '@domain/api/problem';
import type { PagedRead, Read } from '@/hooks/useRead';
import { explain } from '@/locales';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { MissingState } from './MissingState';
import { SkeletonCards } from './Skeleton';

export interface ReadStates {
  /** For an empty list or a missing document. */
  empty?: EmptyStateProps;
  skeleton?: ReactNode;
  /** What to say offline of a read that is never kept on the phone. */
  neverKept?: string;
}

interface Props<Data> extends ReadStates {
  read: Read<Data>;
  children?(data: NonNullable<Data>): ReactNode;
}

/** Gives a read its loading, empty, error and offline states. */
export function ReadView<Data>({
  read,
  empty,
  skeleton = <SkeletonCards />,
  neverKept,
  children,
}: Props<Data>) {
  const { t } = useTranslation();
  const { data, error } = read;
  const hasContent =
    data !== undefined && data !== null && !(Array.isArray(data) && data.length === 0);
  if (hasContent) return children?.(data);
  if (error) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={explain(problemOf(error))}
        action={{
          label: t('common.retry'),
          variant: 'brand',
          write: { isBusy: read.isFetching },
          onPress: read.refetch,
        }}
      />
    );
  }
  if (data !== undefined) {
    return <MissingState {...empty} />;
  }
  if (!read.isPaused) return skeleton;
  return (
    <EmptyState
      icon={neverKept ? 'shield-lock-outline' : 'cloud-off-outline'}
      tone="accent"
      title={t('common.connection.offline')}
      message={neverKept ?? t('common.notSaved')}
    />
  );
}

/** The way to the next page, for a list that is part of a longer screen or whose page failed. */
export function MoreButton({ read }: { read: PagedRead<unknown> }) {
  const { t } = useTranslation();
  if (!read.hasMore) return null;
  return (
    <Button
      variant="ghost"
      compact
      label={t('common.seeMore')}
      write={{ isBusy: read.isLoadingMore }}
      onPress={read.loadMore}
    />
  );
}
