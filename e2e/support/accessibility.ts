import { AxeBuilder } from "@axe-core/playwright";

import type { Phone } from "./phone";

/** The rules that also hold on a phone. The others concern web documents. */
const AXE_RULES = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "label",
];

/** Describes each control without a label, and each text with a contrast under 4.5:1. */
export async function listViolations({ page }: Phone): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: AXE_RULES, resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}
