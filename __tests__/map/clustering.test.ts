import {
  canSplitByZoom,
  clusterPins,
  groupOverlappingPins,
  MARKER_SPACING,
} from "@/utils/clustering";
import { getFittingRegion, getMapScale, projectCoordinate } from "@/utils/map-projection";

const VIEW_WIDTH = 390;
const CITY_REGION = { lat: 41.88, lng: -87.63, latDelta: 0.2, lngDelta: 0.2 };

function createScatteredPins(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `pin-${index}`,
    lat: 41.88 + Math.sin(index * 12.9898) * 0.08,
    lng: -87.63 + Math.sin(index * 78.233) * 0.08,
  }));
}

function getPinIds(clusters) {
  return clusters.map((cluster) => cluster.pins.map((pin) => pin.id).sort()).sort();
}

describe("clusterPins", () => {
  test("groups close pins and leaves a distant pin alone", () => {
    const pins = [
      { id: "a", lat: 41.88, lng: -87.63 },
      { id: "b", lat: 41.881, lng: -87.631 },
      { id: "c", lat: 41.95, lng: -87.7 },
    ];

    expect(getPinIds(clusterPins(pins, CITY_REGION, VIEW_WIDTH))).toEqual([["a", "b"], ["c"]]);
  });

  test("puts every visible pin in exactly one cluster", () => {
    const pins = createScatteredPins(2000);

    const clusteredIds = getPinIds(clusterPins(pins, CITY_REGION, VIEW_WIDTH)).flat();

    expect(clusteredIds.sort()).toEqual(pins.map((pin) => pin.id).sort());
  });

  test("keeps markers at least the marker spacing apart", () => {
    const scale = getMapScale(CITY_REGION, VIEW_WIDTH);
    const clusters = clusterPins(createScatteredPins(2000), CITY_REGION, VIEW_WIDTH);

    const points = clusters.map(projectCoordinate);
    const distances = points.flatMap((a, index) =>
      points.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y) * scale),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(MARKER_SPACING);
  });

  test("keeps the same clusters after a pan", () => {
    const pins = createScatteredPins(300);
    const pannedRegion = { ...CITY_REGION, lat: 41.893, lng: -87.617 };

    expect(clusterPins(pins, pannedRegion, VIEW_WIDTH)).toEqual(
      clusterPins(pins, CITY_REGION, VIEW_WIDTH),
    );
  });

  test("leaves out pins far outside the region", () => {
    expect(clusterPins([{ id: "a", lat: 48.85, lng: 2.35 }], CITY_REGION, VIEW_WIDTH)).toEqual([]);
  });

  test("keeps a pin across the antimeridian", () => {
    const region = { lat: -16.8, lng: 179.95, latDelta: 0.2, lngDelta: 0.2 };

    expect(clusterPins([{ id: "a", lat: -16.8, lng: -179.98 }], region, VIEW_WIDTH)).toHaveLength(
      1,
    );
  });
});

describe("canSplitByZoom", () => {
  test("is false for pins at the same spot", () => {
    const pin = { id: "a", lat: 41.88, lng: -87.63 };

    expect(canSplitByZoom([pin, { ...pin, id: "b" }])).toBe(false);
  });

  test("is true only for pins that a fit does split", () => {
    const padding = { top: 40, right: 40, bottom: 40, left: 40 };
    const pairs = Array.from({ length: 100 }, (_, index) => [
      { id: "a", lat: 41.88, lng: -87.63 },
      { id: "b", lat: 41.88 + index * 0.00005, lng: -87.63 + index * 0.00005 },
    ]);

    const markerCounts = pairs.filter(canSplitByZoom).map((pins) => {
      const region = getFittingRegion(pins, { width: VIEW_WIDTH, height: 500 }, padding);
      return clusterPins(pins, region, VIEW_WIDTH).length;
    });

    expect(new Set(markerCounts)).toEqual(new Set([2]));
  });
});

describe("groupOverlappingPins", () => {
  const scale = getMapScale(CITY_REGION, VIEW_WIDTH);
  const firstPin = { lat: 41.88, lng: -87.63 };

  test("joins a pin to an earlier pin that it overlaps", () => {
    const distantPin = { lat: 41.95, lng: -87.7 };
    const closePin = { lat: 41.881, lng: -87.631 };

    const groups = groupOverlappingPins([firstPin, distantPin, closePin], scale, 24);

    expect(groups).toEqual([[firstPin, closePin], [distantPin]]);
  });

  test("keeps identical pins separate at a spacing of 0", () => {
    expect(groupOverlappingPins([firstPin, firstPin], scale, 0)).toEqual([[firstPin], [firstPin]]);
  });
});
