import { requireData } from "../support/api";
import { createAccount, createCompany } from "../support/company";
import { Phone } from "../support/phone";
import { pressButton } from "./actions";
import { createScreen } from "./create-screen";
import type { Screen } from "./screens";

async function signInWithoutCompany(phone: Phone): Promise<void> {
  await phone.signIn(await createAccount("Ada Whitlock"));
}

async function signInAsNewOwner(phone: Phone): Promise<void> {
  const account = await createAccount("Ada Whitlock");
  const body = { name: "Northside Supply", currency: "USD", timezone: "America/New_York" };
  await requireData(account.api.POST("/companies", { body }));
  await phone.signIn(account);
}

async function openDeactivatedMember(phone: Phone): Promise<void> {
  const { admin, rep } = await createCompany();
  const params = { path: { id: rep.member.id } };
  await requireData(admin.api.POST("/members/{id}/deactivate", { params }));
  await phone.signIn(admin);
  await phone.navigate(`/team/${rep.member.id}`);
}

/** A screen that `buttonNames` lead to from the landing screen of a new account. */
function createSignUpScreen(name: string, ...buttonNames: RegExp[]): Screen {
  return {
    route: "/sign-in",
    name,
    async prepare(phone) {
      await signInWithoutCompany(phone);
      for (const buttonName of buttonNames) await pressButton(phone, buttonName);
    },
  };
}

export const SIGNED_OUT_SCREENS: Screen[] = [
  { route: "/sign-in" },
  { route: "/create-account" },
  createScreen("/create-account", "create-account-invalid", /Create account/),
  { route: "/forgot-password" },
  { route: "/reset-password?email=ada@example.com", name: "reset-password" },
  { route: "/request-deletion" },
  { route: "/no-such-screen", name: "not-found" },
  createSignUpScreen("get-started"),
  createSignUpScreen("delete-account", /Delete my account/),
  createSignUpScreen("join-company", /Join a company/),
  createSignUpScreen("create-company", /Create a company/),
  createSignUpScreen("currency-picker", /Create a company/, /^Currency/),
  {
    route: "/sign-in",
    name: "setup",
    async prepare(phone) {
      await signInAsNewOwner(phone);
      await pressButton(phone, "Set up your company");
    },
  },
  { route: "/sign-in", name: "member-deactivated", prepare: openDeactivatedMember },
  {
    route: "/sign-in",
    name: "member-reactivate",
    async prepare(phone) {
      await openDeactivatedMember(phone);
      await pressButton(phone, "Reactivate member");
    },
  },
  {
    route: "/sign-in",
    name: "member-erase",
    async prepare(phone) {
      await openDeactivatedMember(phone);
      await pressButton(phone, "Delete their data");
    },
  },
  {
    route: "/sign-in",
    name: "company-deletion",
    async prepare(phone) {
      await signInAsNewOwner(phone);
      await phone.navigate("/data-deletion");
    },
  },
];

export const PROFILE_SCREENS: Screen[] = [
  { route: "/profile" },
  createScreen("/profile", "sign-out", /Sign out/),
  { route: "/profile/edit" },
  { route: "/profile/password" },
  { route: "/profile/privacy" },
];
