import { randomUUID } from "node:crypto";

import type { Credentials } from "@/dev/preview/phone";
import type { components } from "@/types/api-schema";

import { createApi, requireData, type Api } from "./api";

type Schemas = components["schemas"];

export interface TestAccount extends Credentials {
  name: string;
  /** A typed API client that is signed in as this account. */
  api: Api;
}

export interface TestUser extends TestAccount {
  member: Schemas["Member"];
}

export interface TestCompany {
  record: Schemas["Company"];
  admin: TestUser;
  manager: TestUser;
  /** Reports to `manager`. */
  rep: TestUser;
  addMember(name: string, changes?: Schemas["MemberUpdate"]): Promise<TestUser>;
}

export function createCredentials(): Credentials {
  return { email: `${randomUUID().slice(0, 13)}@example.com`, password: randomUUID() };
}

/** Registers an account that has no company yet. */
export async function createAccount(name: string): Promise<TestAccount> {
  const body = { name, ...createCredentials() };
  const { accessToken } = await requireData(createApi().POST("/auth/register", { body }));
  return { ...body, api: createApi(accessToken) };
}

/** Returns a timezone in which it is now past noon, so that no test runs across day end. */
function getMiddayTimezone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

export async function createCompany(
  settings: Partial<Schemas["CompanyCreate"]> = {},
): Promise<TestCompany> {
  const account = await createAccount("Ada Whitlock");
  const body = { name: "Northside Supply", currency: "USD", timezone: getMiddayTimezone() };
  const me = await requireData(account.api.POST("/companies", { body: { ...body, ...settings } }));
  const record = me.company!;
  const admin = { ...account, member: me.member! };

  async function addMember(name: string, changes: Schemas["MemberUpdate"] = {}): Promise<TestUser> {
    const newAccount = await createAccount(name);
    const joined = await requireData(
      newAccount.api.POST("/companies/join", { body: { inviteCode: record.inviteCode! } }),
    );
    const params = { path: { id: joined.member!.id } };
    const member = await requireData(admin.api.PATCH("/members/{id}", { params, body: changes }));
    return { ...newAccount, member };
  }

  const manager = await addMember("Miguel Santos", { role: "manager" });
  const rep = await addMember("Rita Okafor", { managerId: manager.member.id });
  return { record, admin, manager, rep, addMember };
}
