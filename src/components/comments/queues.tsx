import type { Queue } from '@/components/moderation/queue';

export const commentsQueues: Queue[] = [];
