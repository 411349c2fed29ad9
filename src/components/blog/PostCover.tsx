import type { ComponentProps } from 'react';
import type { Post } from '@domain/blog/post';
import type { WithId } from '@domain/common/stored';
import { fold } from '@domain/common/text';
import type { DishKind } from '@domain/recipes/recipe';
import { StoredPicture } from '@/components/files/StoredPicture';
import { FoodCover } from '@/components/recipes/FoodCover';
import { CoverArt } from '@/icons/CoverArt';

const MOTIFS = { story: undefined, migration: 'sail', opinion: 'lighthouse' } as const;

const DISHES: [DishKind, RegExp][] = [
  ['flan', /flan|pudin/],
  ['pudding', /natilla|con leche|dulce|majarete/],
  ['coffee', /\bcafe/],
  ['rice', /arroz|congri|moros/],
  ['chicken', /pollo/],
  ['seafood', /pescado|camaron|langosta/],
  ['meat', /carne|cerdo|puerco|lechon|picadillo|ropa vieja/],
  ['fried', /frit|toston|croqueta/],
  ['roots', /yuca|malanga|boniato/],
  ['sandwich', /\bpan\b|sandwich/],
];

const dishIn = (title: string) =>
  DISHES.find(([, words]) => words.test(fold(title)))?.[0] ?? 'stew';

interface Props extends Omit<ComponentProps<typeof StoredPicture>, 'fileId' | 'seed'> {
  post: WithId<Pick<Post, 'title' | 'category' | 'coverId'>>;
}

export function PostCover({ post: { id, title, category, coverId }, ...picture }: Props) {
  const art =
    category === 'recipe' ? (
      <FoodCover recipe={{ id, kind: dishIn(title) }} />
    ) : (
      <CoverArt seed={id} motif={MOTIFS[category]} />
    );
  return <StoredPicture fileId={coverId} seed={id} art={art} {...picture} />;
}
