import type { news as spanish } from '../es/news';

export const news: typeof spanish = {};
