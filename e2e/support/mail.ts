import { expect } from '@playwright/test';

interface Message {
  recipient: string;
  subject: string;
  body: string;
}

/** Waits for the newest message to `recipient` whose body matches, and returns the first group. */
export async function readMail(recipient: string, pattern: RegExp): Promise<string> {
  let match: string | undefined;
  await expect
    .poll(
      async () => {
        const response = await fetch(`${process.env.MAIL_INBOX_URL}/messages`);
        const messages = (await response.json()) as Message[];
        match = messages
          .filter(message => message.recipient === recipient)
          .map(message => pattern.exec(message.body)?.[1])
          .find(Boolean);
        return match;
      },
      { message: `mail to ${recipient} that matches ${pattern}`, timeout: 30_000 },
    )
    .toBeDefined();
  return match!;
}

export function readMailedCode(recipient: string): Promise<string> {
  return readMail(recipient, /^(\d{6})\s*$/m);
}

export function readMailedJoinCode(recipient: string): Promise<string> {
  return readMail(recipient, /^([A-Z0-9]{8})\s*$/m);
}
