import * as z from 'zod';
import { documentId, paragraphs } from '../common/schemas';
import type { Assistant } from './guide';
import type { Reply } from './reply';

export const QUESTION_MAX = 1000;
export const questionText = paragraphs(1, QUESTION_MAX);

/** Where someone is in Cook mode. Steps count from 0. */
export const cookingPlace = z.object({ recipeId: documentId, step: z.int().min(0).max(99) });
export type CookingPlace = z.output<typeof cookingPlace>;

export const EXCHANGES_KEPT = 40;

/** A question and its reply share the id that the app made for sending it. */
export type Message = { id: string; text: string; at: number } & (
  { role: 'user' } | ({ role: 'assistant' } & Reply)
);

/** users/{uid}/assistantThreads/{id}. A guest's are kept on the phone. */
export interface Thread {
  assistant: Assistant;
  cooking: CookingPlace | null;
  messages: Message[];
  updatedAt: number;
}

export interface Exchange {
  id: string;
  question: string;
  reply: Reply;
  at: number;
}

/** Adds an exchange once, however often it is sent, and lets the oldest ones go. */
export function withExchange(
  thread: Omit<Thread, 'updatedAt'>,
  { id, question, reply, at }: Exchange,
): Thread {
  const messages: Message[] = [
    ...thread.messages.filter((message) => message.id !== id),
    { id, at, role: 'user', text: question },
    { id, at, role: 'assistant', ...reply },
  ];
  const { assistant, cooking } = thread;
  return { assistant, cooking, messages: messages.slice(-2 * EXCHANGES_KEPT), updatedAt: at };
}

/** The guide whose subject a follow-up question keeps. */
export function lastGuideId(messages: readonly Message[]): string | null {
  const answered = messages.flatMap((message) =>
    message.role === 'assistant' && message.kind === 'answer' ? [message.guideId] : [],
  );
  return answered.at(-1) ?? null;
}
