import type { comments as spanish } from '../es/comments';

export const comments: typeof spanish = {
  title: 'Comments',
  titleWithCount: 'Comments · {{total, number}}',
  emptyTitle: 'No comments yet',
  emptyMessage: 'Say what you think and start the conversation.',
  fromBlocked: '{{count, number}} comments from people you blocked',
  fromBlocked_one: '1 comment from someone you blocked',
  anonymous: 'Anonymous',
  member: 'Member',
  label: 'Your comment',
  placeholder: 'Write a comment…',
  send: 'Send comment',
  sent: 'Comment posted',
  signInReason: 'Sign in to comment.',
  menu: 'Options for the comment by {{name}}',
  authorPage: 'See their page',
  delete: 'Delete my comment',
  deleteQuestion: 'Delete your comment?',
  deleteEffect: 'You won’t be able to get it back.',
  deleted: 'Comment deleted',
  remove: 'Remove comment',
  restore: 'Restore',
  keep: 'Keep',
  decisions: {
    restore: 'Comment approved',
    remove: 'Comment removed',
  },
  problems: {
    commentsClosed: 'You can’t comment on this person’s posts.',
    commentUnderAlias:
      'You run this campaign under an alias, and the comment would show your name. Post an update.',
    commentRepeated: 'You posted this same text a moment ago. Write something different.',
  },
};
