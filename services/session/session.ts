import { createStore } from "zustand/vanilla";

import { type ApiClient, createApiClient } from "@/services/api/api-client";
import type { Transport } from "@/services/api/transport";
import { Credentials, type SignOutCode } from "@/services/session/credentials";
import { readJson, writeJson } from "@/services/storage/json-storage";
import { SESSION_KEY } from "@/services/storage/storage-keys";
import { Workspace, type WorkspaceEnvironment } from "@/services/workspace";
import type { Schemas } from "@/types/entities";

type Me = Schemas["Me"];

export type SessionState =
  | { status: "restoring"; error: unknown }
  | { status: "signedOut"; reason: SignOutCode | null }
  | { status: "withoutCompany"; account: Me["account"] }
  | { status: "signedIn"; account: Me["account"]; workspace: Workspace };

/** Who is signed in on this phone. Opens and closes that member's workspace. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: "restoring", error: null }));
  /** Calls the API as the current account, or anonymously when signed out. */
  readonly api: ApiClient;

  private credentials: Credentials | null = null;
  private activeRestore: Promise<void> | null = null;
  private lastSignOut: Promise<void> = Promise.resolve();

  constructor(
    private readonly environment: WorkspaceEnvironment,
    private readonly transport: Transport,
  ) {
    this.api = createApiClient(environment.adapters.config.apiUrl, (request) =>
      (this.credentials?.send ?? transport)(request),
    );
  }

  get workspace(): Workspace | null {
    const state = this.state.getState();
    return state.status === "signedIn" ? state.workspace : null;
  }

  /** Reopens the stored session without the network. After a storage error, call it again. */
  restore(): Promise<void> {
    this.activeRestore ??= this.restoreFromStorage().catch((error: unknown) => {
      this.environment.adapters.crashReporter.reportError(error);
      this.activeRestore = null;
      this.state.setState({ status: "restoring", error }, true);
    });
    return this.activeRestore;
  }

  /** Starts a session with the tokens from signing in, registering or resetting a password. */
  async start(tokens: Schemas["TokenPair"]): Promise<void> {
    const headers = { authorization: `Bearer ${tokens.accessToken}` };
    // `api` would send the token of an account whose sign-in failed after this request.
    const me = JSON.parse(await this.transport({ method: "GET", path: "/me", headers })) as Me;
    // An unfinished sign-out would delete the new tokens and stop the new tracker.
    await this.lastSignOut.catch(() => undefined);
    const credentials = this.createCredentials(me);
    await credentials.storeTokens(tokens);
    this.credentials = credentials;
    await this.enter(me);
  }

  /** Continues as `me`, for example after creating or joining a company. */
  async enter(me: Me): Promise<void> {
    await writeJson(this.environment.adapters, SESSION_KEY, me);
    await this.open(me);
  }

  /** Keeps the member's store and outbox for their next sign-in, unless they were erased. */
  signOut(reason: SignOutCode | null = null): Promise<void> {
    const { credentials, workspace } = this;
    if (!credentials) return this.lastSignOut;
    this.credentials = null;
    this.state.setState({ status: "signedOut", reason }, true);
    this.lastSignOut = this.close(credentials, workspace, reason);
    return this.lastSignOut;
  }

  private async close(
    credentials: Credentials,
    workspace: Workspace | null,
    reason: SignOutCode | null,
  ): Promise<void> {
    const closing = workspace?.close();
    // The session outlasts the wipe, so that the next launch repeats an interrupted one.
    if (reason === "member_erased") await closing?.then(() => workspace?.erase());
    const { storage } = this.environment.adapters;
    await Promise.all([closing, storage.multiRemove([SESSION_KEY]), credentials.revoke()]);
  }

  private async restoreFromStorage(): Promise<void> {
    const { adapters, clock } = this.environment;
    const [me] = await Promise.all([readJson<Me>(adapters, SESSION_KEY), clock.load()]);
    if (!me) return this.state.setState({ status: "signedOut", reason: null }, true);
    this.credentials = this.createCredentials(me);
    await this.open(me);
  }

  private async open({ account, member, company }: Me): Promise<void> {
    const { credentials } = this;
    if (!credentials || this.workspace) return;
    if (!member || !company)
      return this.state.setState({ status: "withoutCompany", account }, true);
    const workspace = new Workspace(this.environment, { member, company, credentials });
    await workspace.open();
    this.state.setState({ status: "signedIn", account, workspace }, true);
  }

  private createCredentials({ account }: Me): Credentials {
    const { secureStorage, crashReporter } = this.environment.adapters;
    return new Credentials({
      accountId: account.id,
      secureStorage,
      transport: this.transport,
      onSignOutCode: (code) => this.signOut(code).catch(crashReporter.reportError),
    });
  }
}
