import { toCivilDate } from '../../src/domain/civilDates';
import type { Practice, Schemas } from '../../src/domain/entities';
import type { Position } from '../../src/domain/patientLocation';
import { getOldestSyncedDate } from '../../src/domain/visitSchedule';
import { ENTITY_NAMES, ENTITY_TABLES } from '../../src/services/database/tables';
import { type Account, Accounts } from './accounts';
import { geocodeAddress } from './geocoder';
import { HttpError, type MemoryRequest, type MemoryResponse, type RouteHandler } from './http';
import { MediaStore } from './mediaStore';
import { type Author, mergeChange, type Outcome, type SyncChange } from './merge';
import { type LogEntry, RecordStore } from './recordStore';

const ACCESS_ERROR_CODES = {
  awaitingApproval: 'awaiting_approval',
  inactive: 'member_inactive',
  pushOnly: 'access_ended',
  accessEnded: 'access_ended',
} as const;

/** A small stand-in for the API, with one practice. It checks no permission and no field. */
export class MemoryServer {
  readonly records = new RecordStore();
  readonly accounts = new Accounts();
  /** The addresses that `POST /geocode` can locate. */
  readonly positions = new Map<string, Position>();
  /** Lowers the page size that devices ask for. */
  maxPageSize = Infinity;
  /** Returns the refusal of a change, to stand in for the real server's checks. */
  checkChange: (change: SyncChange) => Outcome | null = () => null;
  private readonly routes = new Map<string, RouteHandler>();
  readonly media = new MediaStore(this);
  private outcomes = new Map<string, Outcome & { revision: number }>();

  constructor(
    private readonly practice: Practice,
    private readonly getTime: () => number,
  ) {
    this.records.save('practice', practice);
    const getRefreshToken = ({ body }: MemoryRequest): string =>
      (body as Schemas['TokenPair']).refreshToken;
    this.addJsonRoute('POST /auth/sign-in', ({ body }) =>
      this.accounts.signIn(body as Schemas['SignInRequest']),
    );
    this.addJsonRoute('POST /auth/refresh', request =>
      this.accounts.refresh(getRefreshToken(request)),
    );
    this.addJsonRoute('POST /auth/sign-out', request =>
      this.accounts.signOut(getRefreshToken(request)),
    );
    this.addJsonRoute('GET /auth/me', request => this.getIdentity(request));
    this.addJsonRoute('POST /practices/join', request => this.joinPractice(request));
    this.addJsonRoute('GET /sync', request => this.pullChanges(request));
    this.addJsonRoute('GET /visits', request => this.listVisits(request));
    this.addJsonRoute('POST /geocode', ({ accessToken, body }) => {
      this.authorize(accessToken);
      return geocodeAddress(this.records, this.positions, body as Schemas['GeocodeRequest']);
    });
    this.addRoute('POST /sync/changes', request => this.pushChanges(request));
  }

  /** Adds or replaces a route, named like `GET /sync`. */
  addRoute(route: string, handler: RouteHandler): void {
    this.routes.set(route, handler);
  }

  /** Adds a route that answers 200 with what `getBody` returns. */
  addJsonRoute(route: string, getBody: (request: MemoryRequest) => unknown): void {
    this.addRoute(route, request => ({ status: 200, body: getBody(request) }));
  }

  handleRequest(request: MemoryRequest): MemoryResponse {
    const handler = this.routes.get(`${request.method} ${request.path}`);
    try {
      return handler?.(request) ?? new HttpError(404, 'not_found').toResponse();
    } catch (error) {
      if (error instanceof HttpError) {
        return error.toResponse();
      }
      throw error;
    }
  }

  /** Returns the caller if she is an active member, or has `otherStatus`. */
  authorize(accessToken: string | undefined, otherStatus?: Account['status']): Author {
    const { account, deviceId } = this.accounts.authenticate(accessToken);
    if (account.status !== 'active' && account.status !== otherStatus) {
      throw new HttpError(
        403,
        account.status ? ACCESS_ERROR_CODES[account.status] : 'not_a_member',
      );
    }
    return { practitionerId: account.practitionerId, deviceId };
  }

  /** Goes back to `revision` and invalidates all tokens, as the restore command does. */
  restoreBackup(revision: string): void {
    this.records.truncate(revision);
    this.outcomes = new Map(
      [...this.outcomes].filter(([, outcome]) => outcome.revision <= Number(revision)),
    );
    this.accounts.expireAllTokens();
  }

  private getIdentity({ accessToken }: MemoryRequest): Schemas['Identity'] {
    const { account, deviceId } = this.accounts.authenticate(accessToken);
    const { id, email, status, practitionerId } = account;
    const practice = this.records.get('practice', this.practice.id);
    const practitioner = this.records.get('practitioner', practitionerId);
    return {
      account: { id, email, displayName: practitioner.displayName, language: 'en' },
      deviceId,
      membership: status && {
        status,
        practiceId: practice.id,
        practiceName: practice.name,
        practitionerId,
        timeZone: practice.timeZone,
        practice: status === 'active' ? practice : null,
        practitioner: status === 'active' ? practitioner : null,
      },
    };
  }

  private joinPractice({ accessToken, body }: MemoryRequest): unknown {
    const { account } = this.accounts.authenticate(accessToken);
    if ((body as { joinCode: string }).joinCode !== this.practice.joinCode) {
      throw new HttpError(404, 'unknown_join_code');
    }
    const practitioner = this.records.get('practitioner', account.practitionerId);
    account.status ??= practitioner.active ? 'active' : 'awaitingApproval';
    this.authorize(accessToken);
    return { practice: this.practice, practitioner };
  }

  private pullChanges({ accessToken, query }: MemoryRequest): Schemas['PullResponse'] {
    const { practitionerId } = this.authorize(accessToken);
    this.assertCheckpoint(query.checkpoint);
    const oldestDate = getOldestSyncedDate(toCivilDate(this.getTime(), this.practice.timeZone));
    const isVisible = ({ record }: LogEntry): boolean =>
      (!('date' in record) || record.date >= oldestDate) &&
      (!('recipientId' in record) || record.recipientId === practitionerId);
    const entries = this.records.listEntriesSince(Number(query.since)).filter(isVisible);
    const page = entries.slice(0, Math.min(Number(query.limit), this.maxPageSize));
    const hasMore = page.length < entries.length;
    const recordLists = ENTITY_NAMES.map(entity => [
      ENTITY_TABLES[entity],
      page.filter(entry => entry.entity === entity && !entry.isDeleted).map(({ record }) => record),
    ]);
    return {
      ...Object.fromEntries(recordLists),
      deletions: page
        .filter(entry => entry.isDeleted)
        .map(({ entity, record }) => ({ entity, entityId: record.id })),
      rev: hasMore ? page.at(-1)?.record.rev : this.records.revision,
      hasMore,
      checkpoint: this.records.checkpoint,
      serverTime: new Date(this.getTime()).toISOString(),
    };
  }

  private pushChanges({ accessToken, query, body }: MemoryRequest): MemoryResponse {
    const author = this.authorize(accessToken, 'pushOnly');
    this.assertCheckpoint(query.checkpoint);
    const { changes } = body as { changes: SyncChange[] };
    const baseRev = this.records.revision;
    const results = changes
      .map(change => ({ change, outcome: this.applyChangeOnce(change, author) }))
      .map(({ change, outcome: { statusCode, errorCode } }) => ({
        changeId: change.id,
        statusCode,
        errorCode,
        message: null,
        record: this.records.find(change.entity, change.entityId) ?? null,
      }));
    const status = results.find(result => result.statusCode !== 200)?.statusCode ?? 200;
    const hasEveryWrite = this.records
      .listEntriesSince(Number(baseRev))
      .every(({ record }) => results.some(result => result.record?.id === record.id));
    const rev = hasEveryWrite && query.since === baseRev ? this.records.revision : null;
    const serverTime = new Date(this.getTime()).toISOString();
    return { status, body: { results, rev, checkpoint: this.records.checkpoint, serverTime } };
  }

  private applyChangeOnce(change: SyncChange, author: Author): Outcome {
    const knownOutcome = this.outcomes.get(change.id);
    if (knownOutcome) {
      return knownOutcome;
    }
    const outcome = this.checkChange(change) ?? mergeChange(this.records, change, author);
    if (outcome.statusCode !== 424) {
      this.outcomes.set(change.id, { ...outcome, revision: Number(this.records.revision) });
    }
    return outcome;
  }

  private listVisits({ accessToken, query }: MemoryRequest): Schemas['VisitPage'] {
    this.authorize(accessToken);
    const visits = this.records
      .list('visit')
      .filter(({ date }) => date >= (query.startDate ?? date) && date <= (query.endDate ?? date))
      .filter(({ patientId }) => patientId === (query.patientId ?? patientId));
    return { visits, nextCursor: null };
  }

  private assertCheckpoint(checkpoint: unknown): void {
    if (checkpoint && !this.records.log.some(entry => entry.checkpoint === checkpoint)) {
      throw new HttpError(410, 'checkpoint_unknown');
    }
  }
}
