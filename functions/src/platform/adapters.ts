export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailService {
  send(mail: Mail): Promise<void>;
}

/** What a build is given through the `@adapters/server` alias. */
export interface ServerAdapters {
  mail?: MailService;
  /** Private network addresses that outside sources may be fetched from. */
  privateSourceAddresses?: string[];
}
