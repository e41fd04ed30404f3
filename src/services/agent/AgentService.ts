import * as v from 'valibot';
import { ApiError } from '../../api/ApiError';
import type { Session, SignInRequest } from '../../api/schema';
import { sessionSchema } from '../../api/schemas/staff';
import { deleteSession, postSession, type StaffClient } from '../../api/sessions';
import type { Unsubscribe } from '../../platform/types';
import { selectNow } from '../../store/selectors';
import { agentSignedOut, sessionEnded, sessionStarted } from '../../store/slices/agentSlice';
import { watchStore } from '../../store/watchStore';
import { logUnexpectedError } from '../logging';
import type { ServiceContext } from '../ServiceContext';
import type { SnapshotService } from '../SnapshotService';
import { ReviewQueue } from './ReviewQueue';

const SESSION_KEY = 'agentSession';
/** Outlives the session, so that a stranger's failed sign-ins do not throttle this phone. */
const DEVICE_TOKEN_KEY = 'agentDeviceToken';

const storedSessionSchema = v.pipe(v.string(), v.parseJson(), sessionSchema);

export type StaffRequest<T> = (client: StaffClient) => Promise<T>;

/** Owns the staff session, whose token is stored only in the keychain. */
export class AgentService {
  readonly reviewQueue: ReviewQueue;
  private session: Session | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly snapshots: SnapshotService,
  ) {
    this.reviewQueue = new ReviewQueue(context.store, this);
  }

  /** Called on launch, resume and each network change. The result is called before the next call. */
  start(): Unsubscribe {
    const { store } = this.context;
    if (store.getState().agent.sessionStatus === 'loading') {
      void this.restoreSession();
    }
    this.checkExpiry();
    return watchStore(store, selectNow, () => this.checkExpiry());
  }

  /** Called after `dataErased` was dispatched. */
  async eraseData(): Promise<void> {
    await this.signOut();
    await this.context.platform.keychain.removeItem(DEVICE_TOKEN_KEY).catch(logUnexpectedError);
  }

  async signIn(request: SignInRequest): Promise<void> {
    const { api, platform } = this.context;
    const deviceToken = await platform.keychain.getItem(DEVICE_TOKEN_KEY).catch(logUnexpectedError);
    const session = await postSession(api, { ...request, deviceToken: deviceToken ?? undefined });
    // Without the keychain, the session still works until the app is closed.
    await platform.keychain.setItem(SESSION_KEY, JSON.stringify(session)).catch(logUnexpectedError);
    await platform.keychain
      .setItem(DEVICE_TOKEN_KEY, session.deviceToken)
      .catch(logUnexpectedError);
    this.startSession(session);
  }

  /** Works offline: the token is then removed from the phone, and expires on the server. */
  async signOut(): Promise<void> {
    const { api, store } = this.context;
    if (this.session) {
      deleteSession({ api, token: this.session.token }).catch(logUnexpectedError);
    }
    await this.removeSession();
    store.dispatch(agentSignedOut());
  }

  /** Calls a staff route. A 401 ends the session and keeps the drafts. */
  async sendRequest<T>(send: StaffRequest<T>): Promise<T> {
    const { session } = this;
    if (session === null) {
      throw new ApiError('unauthorized', 'A staff request requires a session.');
    }
    try {
      return await send({ api: this.context.api, token: session.token });
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && session === this.session) {
        this.expireSession();
      }
      throw error;
    }
  }

  /** Also refreshes the snapshot, after a failure too: a refusal often means that it is outdated. */
  sendChange<T>(municipalityId: string, send: StaffRequest<T>): Promise<T> {
    return this.sendRequest(send).finally(
      () => void this.snapshots.refreshMunicipality(municipalityId),
    );
  }

  private async restoreSession(): Promise<void> {
    const { platform, store } = this.context;
    const json = await platform.keychain.getItem(SESSION_KEY).catch(logUnexpectedError);
    const stored = v.safeParse(storedSessionSchema, json);
    if (stored.success) {
      this.startSession(stored.output);
      this.checkExpiry();
    } else {
      store.dispatch(sessionEnded('signedOut'));
    }
  }

  private startSession(session: Session): void {
    this.session = session;
    this.context.store.dispatch(sessionStarted(session.account));
  }

  private checkExpiry(): void {
    const now = selectNow(this.context.store.getState());
    if (this.session && Date.parse(this.session.expiresAt) <= now) {
      this.expireSession();
    }
  }

  private expireSession(): void {
    void this.removeSession();
    this.context.store.dispatch(sessionEnded('expired'));
  }

  private removeSession(): Promise<void> {
    this.session = null;
    return this.context.platform.keychain.removeItem(SESSION_KEY).catch(logUnexpectedError);
  }
}
