import type { services as spanish } from '../es/services';

export const services: typeof spanish = {};
