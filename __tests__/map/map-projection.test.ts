import {
  getFittingRegion,
  getMapScale,
  projectCoordinate,
  unprojectPoint,
} from "@/utils/map-projection";

const SIZE = { width: 390, height: 600 };
const PADDING = { top: 200, right: 40, bottom: 50, left: 40 };

function getViewY(coordinate, region) {
  const offset = projectCoordinate(coordinate).y - projectCoordinate(region).y;
  return SIZE.height / 2 + offset * getMapScale(region, SIZE.width);
}

test("unprojectPoint reverses projectCoordinate", () => {
  const { lat, lng } = unprojectPoint(projectCoordinate({ lat: -33.87, lng: 151.21 }));

  expect([lat, lng]).toEqual([expect.closeTo(-33.87, 8), expect.closeTo(151.21, 8)]);
});

test("a fit puts the outermost coordinates on the padding's edges", () => {
  const north = { lat: 42, lng: -87.63 };
  const south = { lat: 41.8, lng: -87.63 };

  const region = getFittingRegion([north, south], SIZE, PADDING);

  expect(getViewY(north, region)).toBeCloseTo(200);
  expect(getViewY(south, region)).toBeCloseTo(550);
});

test("a fit of one coordinate stops at street level", () => {
  const region = getFittingRegion([{ lat: 41.88, lng: -87.63 }], SIZE, PADDING);

  expect(region.lngDelta).toBeCloseTo(0.0084, 4);
});
