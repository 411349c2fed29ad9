import type { Queue } from '@/components/moderation/queue';

export const eventsQueues: Queue[] = [];
