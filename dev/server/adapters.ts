import type { ServerAdapters } from '@server/platform/adapters';
import { LOOPBACK, ports } from '../stack/place';

export const adapters: ServerAdapters = {
  mail: {
    async send(mail) {
      const { createTransport } = await import('nodemailer');
      const mailbox = createTransport({ host: LOOPBACK, port: ports.smtp, ignoreTLS: true });
      await mailbox.sendMail({ from: 'Orillas <hola@example.org>', ...mail });
    },
  },
  privateSourceAddresses: [LOOPBACK],
};
