import { RecordTable } from "@/dev/fault-server/record-table";

export type ReceivedRequest = {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Headers;
  body: Record<string, unknown>;
};

export type Reply = { status: number; body?: unknown };

type Handler = (request: ReceivedRequest) => Reply | Promise<Reply>;

export type Fault =
  | { type: "delay"; delayMs: number }
  | { type: "dropRequest" }
  | { type: "dropResponse" }
  | { type: "captivePortal" }
  | { type: "refuse"; status: number; code: string; fields?: Record<string, string> };

type FaultRule = { route: string; fault: Fault; remainingCount: number };

type Identity = {
  account: { id: string; name: string; email: string };
  member: ({ id: string } & Record<string, unknown>) | null;
  company: ({ id: string } & Record<string, unknown>) | null;
};

function createErrorReply(status: number, code: string, fields = {}): Reply {
  return { status, body: { code, message: code, fields } };
}

function parseBody(body: RequestInit["body"]): Record<string, unknown> {
  if (body instanceof FormData) return Object.fromEntries(body);
  return typeof body === "string" ? JSON.parse(body) : {};
}

/** `route` is a method and a path, in which `*` matches any text: "PATCH /attendance/*". */
function matchesRoute(route: string, { method, path }: ReceivedRequest): boolean {
  return new RegExp(`^${route.replaceAll("*", ".*")}$`).test(`${method} ${path}`);
}

/**
 * An in-memory API that can delay, drop or refuse requests. It keeps the protocol (tokens,
 * idempotency, revisions, sync) and none of the business rules.
 */
export class FaultServer {
  readonly records = new RecordTable();
  /** Every request that was sent, also those that a fault stopped. */
  readonly requests: ReceivedRequest[] = [];
  clockOffsetMs = 0;

  private identity!: Identity;
  private tokenGeneration = 1;
  private faultRules: FaultRule[] = [];
  private readonly handlers: [string, Handler][] = [];
  private readonly repliesByKey = new Map<string, Reply>();

  constructor(identity: Identity) {
    this.setIdentity(identity);
  }

  /** Sets the account that every token belongs to. */
  setIdentity(identity: Identity): void {
    this.identity = identity;
    if (identity.member) this.records.put("members", identity.member);
    if (identity.company) this.records.put("companies", identity.company);
  }

  issueTokens(): { accessToken: string; refreshToken: string } {
    return { accessToken: `access-${this.tokenGeneration}`, refreshToken: "refresh" };
  }

  expireAccessTokens(): void {
    this.tokenGeneration += 1;
  }

  /** Answers `route` with `handler`, in place of the default and of earlier handlers. */
  addRoute(route: string, handler: Handler): void {
    this.handlers.unshift([route, handler]);
  }

  injectFault(route: string, fault: Fault, count = Infinity): void {
    this.faultRules.push({ route, fault, remainingCount: count });
  }

  clearFaults(): void {
    this.faultRules = [];
  }

  listRequests(route: string): ReceivedRequest[] {
    return this.requests.filter((request) => matchesRoute(route, request));
  }

  readonly fetch = async (url: string, init: RequestInit): Promise<Response> => {
    const { pathname: path, searchParams: query } = new URL(url);
    const body = parseBody(init.body);
    const headers = new Headers(init.headers);
    const request = { method: init.method ?? "GET", path, query, headers, body };
    this.requests.push(request);

    const fault = this.takeFault(request);
    if (fault?.type === "dropRequest") throw new Error("Request dropped");
    if (fault?.type === "captivePortal") return new Response("<html>Sign in to Wi-Fi</html>");
    if (fault?.type === "delay") {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, fault.delayMs);
        init.signal?.addEventListener("abort", () => reject(new Error("Request aborted")));
      });
    }
    const reply =
      fault?.type === "refuse"
        ? createErrorReply(fault.status, fault.code, fault.fields)
        : await this.answerOnce(request);
    if (fault?.type === "dropResponse") throw new Error("Response dropped");
    return new Response(reply.body === undefined ? null : JSON.stringify(reply.body), {
      status: reply.status,
      headers: { "X-Server-Time": new Date(Date.now() + this.clockOffsetMs).toISOString() },
    });
  };

  private takeFault(request: ReceivedRequest): Fault | undefined {
    const rule = this.faultRules.find(
      (it) => it.remainingCount > 0 && matchesRoute(it.route, request),
    );
    if (rule) rule.remainingCount -= 1;
    return rule?.fault;
  }

  private async answerOnce(request: ReceivedRequest): Promise<Reply> {
    const isAuthorized =
      request.path.startsWith("/auth/") ||
      request.headers.get("authorization") === `Bearer ${this.issueTokens().accessToken}`;
    if (!isAuthorized) return createErrorReply(401, "token_invalid");

    const key = request.headers.get("idempotency-key") ?? "";
    const handler = this.handlers.find(([route]) => matchesRoute(route, request))?.[1];
    const reply = this.repliesByKey.get(key) ?? (await (handler ?? this.answerByDefault)(request));
    if (key && reply.status < 300) this.repliesByKey.set(key, reply);
    return reply;
  }

  private readonly answerByDefault = ({ method, path, query, body }: ReceivedRequest): Reply => {
    const { records } = this;
    const memberId = this.identity.member?.id;
    const [, entity = "", id] = path.split("/");
    if (entity === "auth") return { status: 200, body: this.issueTokens() };
    if (entity === "me") return { status: 200, body: this.identity };
    if (entity === "media" && id) return { status: 200, body: `photo ${id}` };
    if (entity === "media") return { status: 201, body: { url: `/media/${body.id}` } };
    if (id === "push-token") return { status: 204 };
    if (entity === "sync") {
      return { status: 200, body: records.getSyncPage(query.get("cursor"), memberId) };
    }
    if (!id && method === "GET") {
      return { status: 200, body: { items: records.list(entity), nextCursor: null } };
    }
    if (!id) {
      if (records.get(entity, String(body.id))) return createErrorReply(409, "id_conflict");
      return { status: 201, body: records.put(entity, { ...body, id: String(body.id) }) };
    }
    if (!records.get(entity, id)) return createErrorReply(404, "not_found");
    if (method === "GET") return { status: 200, body: records.get(entity, id) };
    if (method === "PATCH") return { status: 200, body: records.put(entity, { ...body, id }) };
    if (method !== "DELETE") return createErrorReply(405, "method_not_allowed");
    records.remove(entity, id);
    return { status: 204 };
  };
}
