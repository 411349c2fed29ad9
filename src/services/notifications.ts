export type NotificationService = object;
