import { getRouteDistanceM, shortenRoute } from "@/utils/route-plan";

/** A stop on the equator, `index` steps of 1,113 m east. */
function buildStop(index) {
  return { pin: { lat: 0, lng: index / 100 } };
}

const UNPINNED_STOP = { pin: null };

test("the route's distance skips a stop with no pin", () => {
  expect(getRouteDistanceM([buildStop(0), UNPINNED_STOP, buildStop(1)])).toBe(1113);
});

test("the route's distance includes the leg from the start", () => {
  expect(getRouteDistanceM([buildStop(1)], buildStop(0).pin)).toBe(1113);
});

test("shortening begins at the stop nearest to the start", () => {
  const { stops } = shortenRoute([1, 2, 3].map(buildStop), buildStop(4).pin);

  expect(stops).toEqual([3, 2, 1].map(buildStop));
});

test("a stop with no pin keeps its index", () => {
  const { stops } = shortenRoute([buildStop(2), UNPINNED_STOP, buildStop(1)], buildStop(0).pin);

  expect(stops).toEqual([buildStop(1), UNPINNED_STOP, buildStop(2)]);
});

test("the shortest route is returned unchanged", () => {
  const stops = [1, 2, 3].map(buildStop);

  expect(shortenRoute(stops)).toEqual({ stops, savedM: 0 });
});

describe("a fixed stop", () => {
  const FIXED_STOP = buildStop(5);
  const shortenAround = (stops) =>
    shortenRoute(stops, buildStop(0).pin, (stop) => stop === FIXED_STOP).stops;

  test("is not passed by a nearer stop", () => {
    expect(shortenAround([FIXED_STOP, buildStop(1)])).toEqual([FIXED_STOP, buildStop(1)]);
  });

  test("is the end of the stops before it", () => {
    const stops = shortenAround([buildStop(1), buildStop(-2), FIXED_STOP]);

    expect(stops).toEqual([-2, 1, 5].map(buildStop));
  });

  test("is the start of the stops after it", () => {
    const stops = shortenAround([FIXED_STOP, buildStop(1), buildStop(4)]);

    expect(stops).toEqual([5, 4, 1].map(buildStop));
  });
});
