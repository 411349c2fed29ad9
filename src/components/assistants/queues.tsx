import type { Queue } from '@/components/moderation/queue';

export const assistantsQueues: Queue[] = [];
