import type { PushMessage } from '@domain/inbox/push';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailService {
  send(mail: Mail): Promise<void>;
}

/** The server's half of the app's NotificationService. */
export interface PushSender {
  /** Takes up to 500 tokens that `register` gave, and answers with those that no longer work. */
  send(tokens: string[], message: PushMessage): Promise<{ gone: string[] }>;
}

/** What a build is given through the `@adapters/server` alias. */
export interface ServerAdapters {
  mail?: MailService;
  push?: PushSender;
  /** Private network addresses that outside sources may be fetched from. */
  privateSourceAddresses?: string[];
}
