import type { Queue } from '@/components/moderation/queue';

export const servicesQueues: Queue[] = [];
