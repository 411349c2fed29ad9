export const notifications = undefined;
