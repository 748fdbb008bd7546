import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readMailedCode } from './mail';
import { type Login, postJson } from './practice';

export function createLogin(name: string): Login {
  return { email: `${name}@${randomUUID().slice(0, 6)}.example.org`, password: 'tournee du soir' };
}

/** Creates an account without a practice, through the API and the mailed code. */
export async function createAccount(name: string, displayName: string): Promise<Login> {
  const login = createLogin(name);
  await fetch(`${process.env.API_URL}/auth/sign-up`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: login.email }),
  });
  const code = await readMailedCode(login.email);
  await postJson('/auth/verify-email', { ...login, code, displayName, deviceName: 'Pixel 8' });
  return login;
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Returns whether any SQLite file that the preview has stored holds the bytes of `text`. */
export function isStoredOnDevice(page: Page, text: string): Promise<boolean> {
  return page.evaluate(async expectedText => {
    const getResult = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    const values = await getResult(database.transaction('keyval').objectStore('keyval').getAll());
    database.close();
    return values.some(
      value =>
        value instanceof Uint8Array && new TextDecoder().decode(value).includes(expectedText),
    );
  }, text);
}
