import { AppError, getErrorCode } from '../../domain/errors';
import {
  type Credentials,
  type DeviceDescription,
  fetchIdentity,
  postJoinCode,
  postSignIn,
  postSignOut,
} from '../api/authApi';
import type { Tokens } from '../api/tokenStore';
import { Emitter, type Unsubscribe } from '../emitter';
import { Mutex } from '../mutex';
import {
  getSessionStatus,
  INITIAL_SESSION_STATE,
  type SessionState,
  type SignOutReason,
  toPushOnlyIdentity,
} from './sessionState';
import { SessionStorage } from './sessionStorage';
import { getWorkspaceAccess, Workspace, type WorkspaceDependencies } from './workspace';
import { pruneErasedWorkspaces, replaceCachedWorkspace } from './workspaceErasure';

/** Only these answers end a session. A network or keychain error never does. */
const SIGN_OUT_REASONS: Record<string, SignOutReason> = {
  invalid_refresh_token: 'expired',
  device_revoked: 'revoked',
};

const MEMBERSHIP_ERROR_CODES = [
  'not_a_member',
  'awaiting_approval',
  'member_inactive',
  'access_ended',
];

/** Knows who is signed in, and opens, closes and erases her workspace accordingly. */
export class Session {
  readonly states = new Emitter<SessionState>();
  /** Emits when `workspace` is replaced. */
  readonly workspaces = new Emitter<Workspace | null>();
  state = INITIAL_SESSION_STATE;
  workspace: Workspace | null = null;
  /** Transitions run one at a time. */
  private readonly mutex = new Mutex();
  private storage: SessionStorage | null = null;
  private unsubscribers: Unsubscribe[] = [];
  private isForeground = false;

  constructor(private readonly dependencies: WorkspaceDependencies) {}

  /** Restores the stored session without the network. It never rejects, and is safe to repeat. */
  start(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        this.storage ??= await this.openStorage();
        await this.applyStoredSession();
      } catch (error) {
        this.setState({ status: 'failed', errorCode: getErrorCode(error) });
      }
    });
  }

  /** Closes the databases and timers, as the end of the process would. */
  stop(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.unsubscribers.forEach(unsubscribe => unsubscribe());
      await this.closeWorkspace();
      await this.storage?.database.close();
      this.storage = null;
    });
  }

  async signIn(credentials: Credentials): Promise<void> {
    const request = { ...credentials, ...this.getDeviceDescription() };
    await this.signInWithTokens(await postSignIn(this.dependencies.api, request));
  }

  /** Starts a session from the answer of a sign-in, a sign-up or a password reset. */
  signInWithTokens(tokens: Tokens): Promise<void> {
    const { api } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const identity = await fetchIdentity(api, tokens);
      const storage = this.getStorage();
      if (storage.value.identity && storage.value.identity.account.id !== identity.account.id) {
        await this.endSession(null);
      }
      await api.replaceTokens(tokens);
      await storage.update({ identity, signOutReason: null });
      await this.applyStoredSession();
    });
  }

  /** Resolves once the account is a member or awaits approval; `state.status` tells which. */
  async joinPractice(joinCode: string): Promise<void> {
    try {
      await postJoinCode(this.dependencies.api, joinCode);
    } catch (error) {
      if (getErrorCode(error) !== 'awaiting_approval') {
        throw error;
      }
    }
    await this.refreshMembership();
  }

  /** Asks the server again where the account stands, for instance after an approval. */
  async refreshMembership(): Promise<void> {
    // The request stays outside the mutex, so that a slow network does not delay a sign-out.
    const identity = await fetchIdentity(this.dependencies.api);
    await this.mutex.runExclusive(async () => {
      const storage = this.getStorage();
      if (storage.value.identity?.account.id === identity.account.id) {
        await storage.update({ identity });
        await this.applyStoredSession();
      }
    });
  }

  /** Works offline. It erases the cached patient data, and keeps the queue for this account. */
  signOut(reason: SignOutReason | null = null): Promise<void> {
    const { api } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const tokens = await api.getTokens().catch(() => null);
      await this.endSession(reason);
      if (tokens) {
        // Offline, the refresh token is only forgotten, and expires on the server.
        postSignOut(api, tokens).catch(() => {});
      }
    });
  }

  getDeviceDescription(): DeviceDescription {
    const { deviceId } = this.getStorage().value;
    return { deviceId, deviceName: this.dependencies.platform.deviceInfo.name };
  }

  getWorkspace(): Workspace {
    if (!this.workspace) {
      throw new AppError('signed_out', 'No workspace is open.');
    }
    return this.workspace;
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.workspace?.setForeground(isForeground);
    // An active member learns of a change in her membership from the sync itself.
    if (isForeground && this.state.identity && this.state.status !== 'signedIn') {
      this.refreshMembership().catch(() => {});
    }
  }

  private async openStorage(): Promise<SessionStorage> {
    const { api, platform } = this.dependencies;
    const storage = await SessionStorage.open(platform.sqlite);
    if (!storage.value.identity) {
      await this.clearTokens();
    }
    // A failure only postpones the pruning to the next launch.
    await pruneErasedWorkspaces(this.dependencies, storage).catch(() => {});
    this.unsubscribers = [
      api.failures.subscribe(errorCode => this.handleRequestFailure(errorCode)),
      platform.connectivity.subscribe(() => this.workspace?.handleNetworkChange()),
    ];
    return storage;
  }

  /** If the reaction fails, the next failed request triggers it again. */
  private handleRequestFailure(errorCode: string): void {
    const reason = SIGN_OUT_REASONS[errorCode];
    const { identity } = this.getStorage().value;
    if (reason && identity) {
      this.mutex
        .runExclusive(async () => {
          if (this.getStorage().value.identity === identity) {
            await this.endSession(reason);
          }
        })
        .catch(() => {});
    } else if (MEMBERSHIP_ERROR_CODES.includes(errorCode)) {
      this.refreshMembership().catch(() => {});
    }
  }

  private async endSession(signOutReason: SignOutReason | null): Promise<void> {
    await this.getStorage().update({ identity: null, signOutReason });
    await this.clearTokens();
    await this.applyStoredSession();
  }

  /** Without a stored identity no token is used, and each launch tries this again. */
  private clearTokens(): Promise<void> {
    return this.dependencies.api.replaceTokens(null).catch(() => {});
  }

  /** Makes the workspaces match the stored session. A launch completes an interrupted run. */
  private async applyStoredSession(): Promise<void> {
    const storage = this.getStorage();
    const { identity, signOutReason, cachedWorkspaceName } = storage.value;
    const access = getWorkspaceAccess(identity);
    const readableName = access?.member ? access.name : null;
    try {
      const openAccess = this.workspace?.access;
      if (openAccess?.name !== access?.name || !openAccess?.member !== !access?.member) {
        await this.closeWorkspace();
      }
      if (cachedWorkspaceName !== readableName) {
        await replaceCachedWorkspace(this.dependencies, storage, readableName);
      }
      if (access && !this.workspace) {
        this.setWorkspace(await Workspace.open(this.dependencies, access));
      }
      if (identity && this.workspace?.hasAccessEnded()) {
        await storage.update({ identity: toPushOnlyIdentity(identity) });
        return await this.applyStoredSession();
      }
    } catch (error) {
      this.setState({ status: 'failed', errorCode: getErrorCode(error) });
      throw error;
    }
    const status = getSessionStatus(identity);
    this.setState({ status, identity, signOutReason, errorCode: null, ...this.getMemberState() });
  }

  private setWorkspace(workspace: Workspace): void {
    this.workspace = workspace;
    this.workspaces.emit(workspace);
    workspace.updates.subscribe(() => {
      this.setState(this.getMemberState());
      if (workspace.hasAccessEnded()) {
        // A failure sets the `failed` status, from which the user retries.
        this.mutex.runExclusive(() => this.applyStoredSession()).catch(() => {});
      }
    });
    workspace.setForeground(this.isForeground);
  }

  private async closeWorkspace(): Promise<void> {
    const { workspace } = this;
    if (workspace) {
      this.workspace = null;
      this.setState(INITIAL_SESSION_STATE);
      this.workspaces.emit(null);
      await workspace.close();
    }
  }

  private getMemberState(): Pick<SessionState, 'member' | 'today'> {
    return { member: this.workspace?.member ?? null, today: this.workspace?.today ?? null };
  }

  private getStorage(): SessionStorage {
    if (!this.storage) {
      throw new AppError('signed_out', 'The session has not started.');
    }
    return this.storage;
  }

  private setState(fields: Partial<SessionState>): void {
    this.state = { ...this.state, ...fields };
    this.states.emit(this.state);
  }
}
