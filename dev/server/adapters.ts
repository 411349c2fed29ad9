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
  push: {
    async send(tokens, message) {
      const response = await fetch(`http://${LOOPBACK}:${ports.standIns}/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ tokens, message }),
      });
      if (!response.ok) throw new Error(`The local push relay answered ${response.status}.`);
      return { gone: [] };
    },
  },
  privateSourceAddresses: [LOOPBACK],
};
