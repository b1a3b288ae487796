import { requireData } from "../support/api";
import type { Phone } from "../support/phone";
import { pressButton, waitForToastEnd } from "./actions";
import { createScreen } from "./create-screen";
import type { Screen } from "./screens";
import { signInToApi } from "./visit-screens";

/** Opens a second audit of the rep's latest audited visit, which starts from the first. */
async function openAuditForm(phone: Phone): Promise<void> {
  const api = await signInToApi("rep");
  const [audit] = (await requireData(api.GET("/audits"))).items;
  await phone.navigate(`/audits/new?visitId=${audit!.visitId}`);
  await phone.page.getByRole("button", { name: "Finish audit" }).waitFor();
}

export const REP_AUDIT_SCREENS: Screen[] = [
  { route: "/today", name: "audit-form", prepare: openAuditForm },
  {
    route: "/today",
    name: "audit-invalid",
    async prepare(phone) {
      await openAuditForm(phone);
      await phone.page.getByLabel("Total facings").fill("3");
      await pressButton(phone, "Finish audit");
      await phone.page.getByText("Shelf photos").scrollIntoViewIfNeeded();
    },
  },
  {
    route: "/today",
    name: "audit-result",
    async prepare(phone) {
      await openAuditForm(phone);
      await phone.setAirplaneMode(true);
      await phone.page.getByRole("radio", { name: "Out" }).first().click();
      await pressButton(phone, "Finish audit");
      await phone.page.getByText("Audit saved").waitFor();
      await waitForToastEnd(phone, "Audit saved");
    },
  },
];

export const MANAGER_AUDIT_SCREENS: Screen[] = [
  { route: "/audits" },
  {
    route: "/audits",
    name: "audit-list",
    prepare: ({ page }) => page.getByRole("tab", { name: "All audits" }).click(),
  },
];

export const ADMIN_AUDIT_SCREENS: Screen[] = [
  { route: "/audit-templates" },
  { route: "/audit-templates/retailer" },
  createScreen("/audit-templates/retailer", "audit-template-delete", /Delete template/),
  {
    route: "/audit-templates/retailer",
    name: "audit-template-questions",
    prepare: ({ page }) =>
      page.getByRole("button", { name: "Add question" }).scrollIntoViewIfNeeded(),
  },
];
