import type { Queue } from '@/components/moderation/queue';

export const businessQueues: Queue[] = [];
