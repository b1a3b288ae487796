import { getPathLength } from "geolib";

import { optimizeRoute } from "@/utils/route-optimizer";

function createStops(count, seed) {
  let state = seed;
  const getOffset = () => ((state = (state * 16_807) % 2_147_483_647) % 1_000) / 10_000;
  return Array.from({ length: count }, () => ({
    latitude: 40.6 + getOffset(),
    longitude: -74 + getOffset(),
  }));
}

function listPermutations(values) {
  if (values.length <= 1) return [values];
  return values.flatMap((value, index) =>
    listPermutations(values.toSpliced(index, 1)).map((rest) => [value, ...rest]),
  );
}

function measureRoute({ stops, start, end }, order) {
  const points = [start, ...order.map((index) => stops[index]), end].filter(Boolean);
  return getPathLength(points);
}

const [depot, home] = createStops(2, 99);

test.each([0, 1, 2, 3, 40])("each of %i stops appears once", (count) => {
  const order = optimizeRoute({ stops: createStops(count, 1) });

  expect(order.toSorted((a, b) => a - b)).toEqual([...Array(count).keys()]);
});

test.each([
  ["free ends", {}],
  ["a start", { start: depot }],
  ["an end", { end: home }],
  ["a start and an end", { start: depot, end: home }],
  ["a round trip", { start: depot, end: depot }],
])("7 stops with %s match an exhaustive search", (_title, ends) => {
  const problem = { stops: createStops(7, 5), ...ends };
  const lengths = listPermutations([...Array(7).keys()]).map((it) => measureRoute(problem, it));

  expect(measureRoute(problem, optimizeRoute(problem))).toBe(Math.min(...lengths));
});

test("an order that is already shortest is kept", () => {
  const stops = [0, 1, 2, 3, 4].map((step) => ({ latitude: 40 + step / 100, longitude: -74 }));

  expect(optimizeRoute({ stops })).toEqual([0, 1, 2, 3, 4]);
});

test("stops at one position keep their order", () => {
  expect(optimizeRoute({ stops: [depot, depot, depot, depot] })).toEqual([0, 1, 2, 3]);
});
