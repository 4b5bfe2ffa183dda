import { parseSignInMail, type Mail } from './signInMail';

export type InboxReader = ReturnType<typeof createInboxReader>;

/** Reads the mail inbox of server/dev. */
export function createInboxReader(inboxUrl: string) {
  /** Returns the messages to `email`, newest first. */
  async function listMail(email: string): Promise<Mail[]> {
    const response = await fetch(`${inboxUrl}/messages?to=${encodeURIComponent(email)}`);
    return response.json();
  }
  return {
    listMail,
    getSignInMail: async (email: string) => parseSignInMail(await listMail(email), email),
  };
}
