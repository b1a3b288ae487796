import type { SecureStorage } from "@/adapters/types";
import { ApiError, NetworkError } from "@/services/api/errors";
import type { ApiRequest, Transport } from "@/services/api/transport";
import type { Schemas } from "@/types/entities";

type TokenPair = Schemas["TokenPair"];

const SIGN_OUT_CODES = ["refresh_token_invalid", "member_deactivated", "member_erased"] as const;

export type SignOutCode = (typeof SIGN_OUT_CODES)[number];

export function getSignOutCode(error: unknown): SignOutCode | undefined {
  return SIGN_OUT_CODES.find((code) => error instanceof ApiError && error.code === code);
}

type CredentialsOptions = {
  accountId: string;
  secureStorage: SecureStorage;
  transport: Transport;
  onSignOutCode(code: SignOutCode): void;
};

/** One account's tokens. Requests made through an instance never carry another account's token. */
export class Credentials {
  private tokens: TokenPair | null = null;
  private activeRefresh: Promise<void> | null = null;
  private isRevoked = false;
  private readonly storageKey: string;

  constructor(private readonly options: CredentialsOptions) {
    this.storageKey = `tokens.${options.accountId}`;
  }

  /** Sends `request` with the access token. A 401 causes one refresh and one more try. */
  readonly send: Transport = async (request) => {
    try {
      return await this.sendWithRefresh(request);
    } catch (error) {
      const signOutCode = getSignOutCode(error);
      if (signOutCode && !this.isRevoked) this.options.onSignOutCode(signOutCode);
      throw error;
    }
  };

  async storeTokens(tokens: TokenPair): Promise<void> {
    await this.options.secureStorage.setItem(this.storageKey, JSON.stringify(tokens));
    this.tokens = tokens;
  }

  async getAccessToken(): Promise<string> {
    return (await this.loadTokens()).accessToken;
  }

  /** Deletes the tokens, and asks the server to end the session without waiting for its answer. */
  async revoke(): Promise<void> {
    const tokens = await this.loadTokens().catch(() => null);
    this.isRevoked = true;
    await this.options.secureStorage.removeItem(this.storageKey);
    if (tokens) this.postRefreshToken("/auth/sign-out", tokens).catch(() => undefined);
  }

  private async sendWithRefresh(request: ApiRequest): Promise<string> {
    const tokens = await this.loadTokens();
    try {
      return await this.sendWithTokens(request, tokens);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === "token_invalid")) throw error;
      if (tokens === this.tokens) await this.refreshTokens(tokens);
      return this.sendWithTokens(request, await this.loadTokens());
    }
  }

  private sendWithTokens(request: ApiRequest, { accessToken }: TokenPair): Promise<string> {
    const headers = { ...request.headers, authorization: `Bearer ${accessToken}` };
    return this.options.transport({ ...request, headers });
  }

  private refreshTokens(expiredTokens: TokenPair): Promise<void> {
    this.activeRefresh ??= this.postRefreshToken("/auth/refresh", expiredTokens)
      .then((text) => (this.isRevoked ? undefined : this.storeTokens(JSON.parse(text))))
      .finally(() => {
        this.activeRefresh = null;
      });
    return this.activeRefresh;
  }

  private postRefreshToken(path: string, { refreshToken }: TokenPair): Promise<string> {
    return this.options.transport({ method: "POST", path, body: JSON.stringify({ refreshToken }) });
  }

  private async loadTokens(): Promise<TokenPair> {
    if (this.isRevoked) throw new NetworkError("Request cancelled: the account is signed out");
    if (this.tokens) return this.tokens;
    const text = await this.options.secureStorage.getItem(this.storageKey).catch((cause) => {
      throw new NetworkError("Request not sent: secure storage cannot be read", { cause });
    });
    if (text === null) {
      const message = "Secure storage holds no tokens for the account";
      throw new ApiError(401, { code: "refresh_token_invalid", message, fields: {} });
    }
    this.tokens ??= JSON.parse(text) as TokenPair;
    return this.tokens;
  }
}
