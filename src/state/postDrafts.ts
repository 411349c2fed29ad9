import type { Post, PostContent } from '@domain/blog/post';
import { useDrafts } from './drafts';

/** A post in the editor. The phone keeps it from the first key until the server has it. */
export interface WorkingCopy extends PostContent, Pick<Post, 'status' | 'removedFor'> {
  postId: string;
}

const PREFIX = 'post-';

export const workingCopyName = (postId: string) => PREFIX + postId;

export function unsentCopyOf(postId: string): WorkingCopy | undefined {
  return useDrafts.getState()[workingCopyName(postId)] as WorkingCopy | undefined;
}

export function forgetUnsentCopy(postId: string): void {
  useDrafts.setState({ [workingCopyName(postId)]: undefined });
}

export function useUnsentCopies(): WorkingCopy[] {
  return Object.entries(useDrafts()).flatMap(([name, copy]) =>
    copy && name.startsWith(PREFIX) ? [copy as WorkingCopy] : [],
  );
}

export function blankCopy(postId: string): WorkingCopy {
  return {
    postId,
    title: '',
    bodyHtml: '',
    category: 'story',
    coverId: null,
    status: 'draft',
    removedFor: null,
  };
}
