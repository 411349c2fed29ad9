import type { Queue } from '@/components/moderation/queue';

export const blogQueues: Queue[] = [];
