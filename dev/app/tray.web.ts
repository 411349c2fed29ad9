import type { tray as phoneTray } from './tray';

/** The browser's own permission and notifications. */
export const tray: typeof phoneTray = {
  async permission() {
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  async ask() {
    await Notification.requestPermission();
  },

  show({ title, body }, onTap) {
    new Notification(title, { body }).addEventListener('click', onTap);
  },
};
