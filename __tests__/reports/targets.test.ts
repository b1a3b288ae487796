import { targetFormSchema } from "@/utils/target-form";
import { calculateOwnResult, calculatePace, rankResults, sumTeamResults } from "@/utils/targets";

import { buildClient, buildProduct } from "../support/client-records";
import { buildOrder, buildOrderLine } from "../support/order-records";
import { buildMember } from "../support/records";
import { buildResult, buildTarget } from "../support/target-records";
import { buildVisit } from "../support/visit-records";

const REP = buildMember();
const CLIENT = buildClient();

describe("pace towards 3100 in March", () => {
  test.each([
    ["0", "2027-02-28", "upcoming"],
    ["0", "2027-03-01", "onPace"],
    ["1000.00", "2027-03-11", "onPace"],
    ["999.99", "2027-03-11", "behind"],
    ["3099.99", "2027-03-31", "onPace"],
    ["3099.99", "2027-04-01", "missed"],
    ["3100.00", "2027-04-01", "reached"],
  ])("%s on %s is %s", (actual, today, status) => {
    expect(calculatePace(actual, "3100.00", "2027-03-01", today).status).toBe(status);
  });

  test("the percentage is 100 only once the target is reached", () => {
    expect(calculatePace("3099.99", "3100.00", "2027-03-01", "2027-03-20").percentage).toBe(99);
  });

  test("the daily requirement includes today and is rounded up", () => {
    const pace = calculatePace("2999.00", "3100.00", "2027-03-01", "2027-03-30");

    expect(pace).toMatchObject({ remainingDayCount: 2, requiredPerDay: "51" });
  });
});

test("own order value counts the month's placed orders", () => {
  const lines = [buildOrderLine(buildProduct({ unitPrice: "100.00", taxPct: "0.00" }))];
  const orders = [
    { status: "submitted" },
    { status: "confirmed" },
    { status: "draft" },
    { status: "cancelled" },
    { orderedAt: "2027-02-28T08:00:00.000Z" },
  ].map((fields) => buildOrder(REP, CLIENT, lines, fields));

  expect(calculateOwnResult(buildTarget(REP), orders, []).orderValue).toBe("200.00");
});

test("own visit count is the month's completed visits, planned or not", () => {
  const visits = [
    buildVisit(REP, CLIENT, { status: "completed" }),
    buildVisit(REP, CLIENT, { status: "completed", isUnplanned: true }),
    buildVisit(REP, CLIENT, { status: "completed", plannedDate: "2027-02-28" }),
    buildVisit(REP, CLIENT, { status: "missed" }),
  ];

  expect(calculateOwnResult(buildTarget(REP), [], visits).visitCount).toBe(2);
});

test("equal results share a rank, and a zero has none", () => {
  const results = [5, 0, 9, 9].map((visitCount) => buildResult(REP, { visitCount }));

  expect(rankResults(results, "visitCount").map(({ rank }) => rank)).toEqual([1, 1, 3, null]);
});

test("a member without a target does not add to the team's progress", () => {
  const results = [
    buildResult(REP, { orderValue: "100.00", orderValueTarget: "400.00" }),
    buildResult(REP, { orderValue: "900.00" }),
  ];

  const total = sumTeamResults(results, "orderValue");

  expect(total).toEqual({ actual: "100.00", target: "400.00", memberCount: 1 });
});

test.each(["0", "-5", "1.5", "5001", "many"])("a visit target of %s is refused", (visitCount) => {
  const { error } = targetFormSchema.safeParse({ orderValue: "100", visitCount });

  expect(error?.issues.map(({ path }) => path)).toEqual([["visitCount"]]);
});
