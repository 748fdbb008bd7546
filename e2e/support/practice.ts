import { randomUUID } from 'node:crypto';
import { queryDatabase } from '../../dev/stack/database';
import type { components } from '../../src/services/api/schema';

type Schemas = components['schemas'];
type Change = Pick<Schemas['SyncChange'], 'entity' | 'entityId' | 'op' | 'changedFields'>;

const LOCAL_HOUR = 8;

export interface Login {
  email: string;
  password: string;
}

export interface Member extends Login {
  practitionerId: string;
}

export interface TestPractice {
  id: string;
  joinCode: string;
  timeZone: string;
  /** Today in the practice's time zone, as `yyyy-MM-dd`. */
  today: string;
  /** Camille Durand. */
  coordinator: Member;
  /** Léa Martin and Karim Diallo, who have no planning right. */
  practitioners: [Member, Member];
  /** Inès Robert, who has an account and an invitation but has not joined. */
  invited: Member;
  /** Bruno Faure. */
  inactive: Member;
}

/** Returns a zone in which it is now between 08:00 and 09:00, so that no test crosses midnight. */
function getMorningTimeZone(): string {
  const offset = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc zone is the opposite of its offset.
  return `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
}

export async function createPractice(content: 'empty' | 'seeded'): Promise<TestPractice> {
  const query = new URLSearchParams({
    time_zone: getMorningTimeZone(),
    has_rounds: String(content === 'seeded'),
  });
  const response = await fetch(`${process.env.PRACTICE_FACTORY_URL}/practices?${query}`, {
    method: 'POST',
  });
  return (await response.json()) as TestPractice;
}

/** Reads the server's database. */
export function queryServer<Row extends object = Record<string, unknown>>(
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  return queryDatabase<Row>(process.env.DATABASE_URL!, sql, parameters);
}

export async function postJson<Result>(
  path: string,
  body: unknown,
  accessToken?: string,
): Promise<Result> {
  const response = await fetch(`${process.env.API_URL}${path}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${path} answered ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}

const accessTokens = new Map<string, string>();

export async function getAccessToken({ email, password }: Login): Promise<string> {
  if (!accessTokens.has(email)) {
    const tokens = await postJson<{ accessToken: string }>('/auth/sign-in', { email, password });
    accessTokens.set(email, tokens.accessToken);
  }
  return accessTokens.get(email)!;
}

/** Pushes changes as another device of `login` would. Rejects unless all of them apply. */
export async function pushChanges(login: Login, changes: Change[]): Promise<void> {
  const updatedAt = new Date().toISOString();
  await postJson(
    '/sync/changes',
    { changes: changes.map(change => ({ id: randomUUID(), rev: null, updatedAt, ...change })) },
    await getAccessToken(login),
  );
}

/** Creates one record for each item of `fieldSets`, and returns their ids. */
export async function createRecords(
  login: Login,
  entity: Change['entity'],
  fieldSets: Change['changedFields'][],
): Promise<string[]> {
  const changes = fieldSets.map(
    changedFields => ({ entity, entityId: randomUUID(), op: 'create', changedFields }) as const,
  );
  await pushChanges(login, changes);
  return changes.map(change => change.entityId);
}

export async function createPatient(
  practice: TestPractice,
  fields: Schemas['PatientFields'] = {},
): Promise<string> {
  const defaults = {
    firstName: 'Odette',
    lastName: 'Marchand',
    birthDate: '1942-03-09',
    address: '14 rue des Lilas, 44000 Nantes',
  };
  const [id] = await createRecords(practice.coordinator, 'patient', [{ ...defaults, ...fields }]);
  return id!;
}

/** Creates planned visits, by default today at 10:00 for the coordinator, and returns their ids. */
export function createVisits(
  practice: TestPractice,
  fieldSets: (Schemas['VisitFields'] & { patientId: string })[],
): Promise<string[]> {
  const defaults = {
    practitionerId: practice.coordinator.practitionerId,
    date: practice.today,
    time: '10:00',
    durationMin: 15,
    careItems: ['Dressing'],
  };
  return createRecords(
    practice.coordinator,
    'visit',
    fieldSets.map(fields => ({ ...defaults, ...fields })),
  );
}
