import type { ComponentProps } from 'react';
import type { Post } from '@domain/blog/post';
import type { WithId } from '@domain/common/stored';
import { StoredPicture } from '@/components/files/StoredPicture';
import { CoverArt, type Motif } from '@/icons/CoverArt';

const MOTIFS: Partial<Record<Post['category'], Motif>> = {
  recipe: 'palms',
  migration: 'sail',
  opinion: 'lighthouse',
};

interface Props extends Omit<ComponentProps<typeof StoredPicture>, 'fileId' | 'seed'> {
  post: WithId<Pick<Post, 'category' | 'coverId'>>;
}

export function PostCover({ post: { id, category, coverId }, ...picture }: Props) {
  return (
    <StoredPicture
      fileId={coverId}
      seed={id}
      art={<CoverArt seed={id} motif={MOTIFS[category]} />}
      {...picture}
    />
  );
}
