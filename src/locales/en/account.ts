import type { account as spanish } from '../es/account';

export const account: typeof spanish = {};
