import { createCompanyTime } from "@/utils/company-time";
import { createFormatters } from "@/utils/formatters";
import { describeNotification } from "@/utils/notification-content";

import { buildNotification, REP } from "../support/task-records";

const formatters = createFormatters({
  locale: "en-US",
  uses24HourClock: null,
  currency: "USD",
  companyTime: createCompanyTime([]),
});

function getContent(fields) {
  return describeNotification(buildNotification(REP, fields), REP, formatters);
}

test("a rejection shows the expense, its amount and the reason", () => {
  const fields = { kind: "expense_rejected", subject: "Food", amount: "12.50", detail: "Blurred" };

  expect(getContent(fields).body).toBe("Food · $12.50\n“Blurred”");
});

test.each([
  [{ kind: "order_confirmed", recordId: "id" }, "/orders/id"],
  [{ kind: "expense_rejected", recordId: "id" }, "/expenses/id"],
  [{ kind: "attendance_corrected", recordId: "id" }, "/attendance/id"],
  [{ kind: "plan_changed", date: "2027-03-02" }, "/my-route?date=2027-03-02"],
  [{ kind: "expense_submitted", eventCount: 3 }, "/approvals?section=expenses"],
])("%j opens %s", (fields, route) => {
  expect(getContent(fields).route).toBe(route);
});

test("a kind from a newer server gets a general text", () => {
  expect(getContent({ kind: "unknown" }).title).toBe("New activity");
});
