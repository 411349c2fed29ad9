import { callable } from '../platform/callable';
import { review } from './review';
import { add, deleteOwn } from './writing';

export const addComment = callable('addComment', add);
export const deleteComment = callable('deleteComment', deleteOwn);
export const flagComment = callable('flagComment', review);
