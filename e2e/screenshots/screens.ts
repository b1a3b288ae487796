import type { Phone } from "../support/phone";
import { PROFILE_SCREENS, SIGNED_OUT_SCREENS } from "./account-screens";
import { ATTENDANCE_BOARD_SCREENS } from "./attendance-screens";
import { ADMIN_AUDIT_SCREENS, MANAGER_AUDIT_SCREENS, REP_AUDIT_SCREENS } from "./audit-screens";
import { CATALOG_SCREENS, MANAGER_CLIENT_SCREENS, REP_CLIENT_SCREENS } from "./client-screens";
import { SETTINGS_SCREENS, TEAM_SCREENS } from "./company-screens";
import { ADMIN_DELETION_SCREENS, REP_DELETION_SCREENS } from "./deletion-screens";
import { MANAGER_DISTRIBUTOR_SCREENS, REP_DISTRIBUTOR_SCREENS } from "./distributor-screens";
import { MANAGER_EXPENSE_SCREENS, REP_EXPENSE_SCREENS } from "./expense-screens";
import { IMPORT_SCREENS } from "./import-screens";
import { LIVE_MAP_SCREENS } from "./live-map-screens";
import { MANAGER_ORDER_SCREENS, REP_ORDER_SCREENS } from "./order-screens";
import { MANAGER_PAYMENT_SCREENS, REP_PAYMENT_SCREENS } from "./payment-screens";
import { PLANNER_SCREENS } from "./planner-screens";
import { REPORT_SCREENS } from "./report-screens";
import { MANAGER_TARGET_SCREENS, REP_TARGET_SCREEN } from "./target-screens";
import { MANAGER_TASK_SCREENS, REP_TASK_SCREENS } from "./task-screens";
import { MANAGER_VISIT_SCREENS, REP_VISIT_SCREENS } from "./visit-screens";

export interface Screen {
  route: string;
  /** The file name. The default is made from `route`. */
  name?: string;
  /** Runs after `route` opens, to reach a sheet, a detail screen or another state. */
  prepare?(phone: Phone): Promise<void>;
}

/** The screens that `npm run screenshots` captures, as the first demo account of each role. */
export const SCREENS_BY_ROLE: Record<string, Screen[]> = {
  "signed-out": SIGNED_OUT_SCREENS,
  rep: [
    { route: "/", name: "home" },
    ...REP_VISIT_SCREENS,
    { route: "/my-attendance" },
    { route: "/more" },
    ...REP_CLIENT_SCREENS,
    ...REP_AUDIT_SCREENS,
    ...REP_ORDER_SCREENS,
    ...REP_DISTRIBUTOR_SCREENS,
    ...REP_EXPENSE_SCREENS,
    ...REP_PAYMENT_SCREENS,
    ...REP_TASK_SCREENS,
    REP_TARGET_SCREEN,
    ...REP_DELETION_SCREENS,
  ],
  manager: [
    ...LIVE_MAP_SCREENS,
    ...MANAGER_VISIT_SCREENS,
    ...PLANNER_SCREENS,
    ...ATTENDANCE_BOARD_SCREENS,
    ...MANAGER_CLIENT_SCREENS,
    ...MANAGER_AUDIT_SCREENS,
    ...MANAGER_ORDER_SCREENS,
    ...MANAGER_DISTRIBUTOR_SCREENS,
    ...REPORT_SCREENS,
    ...MANAGER_TARGET_SCREENS,
    ...MANAGER_EXPENSE_SCREENS,
    ...MANAGER_PAYMENT_SCREENS,
    ...MANAGER_TASK_SCREENS,
  ],
  admin: [
    { route: "/more" },
    { route: "/sync" },
    ...TEAM_SCREENS,
    ...SETTINGS_SCREENS,
    ...PROFILE_SCREENS,
    ...CATALOG_SCREENS,
    ...ADMIN_AUDIT_SCREENS,
    ...IMPORT_SCREENS,
    ...ADMIN_DELETION_SCREENS,
  ],
};
