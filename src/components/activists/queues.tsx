import type { Queue } from '@/components/moderation/queue';

export const activistsQueues: Queue[] = [];
