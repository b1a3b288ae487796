import { parseCoordinates } from "@/utils/parse-coordinates";

const BROOKLYN = { lat: expect.closeTo(40.6872, 4), lng: expect.closeTo(-73.9745, 4) };

test.each([
  "40.6872, -73.9745",
  "40.6872,-73.9745",
  "  40.6872 -73.9745\n",
  "(40.6872, −73.9745)",
  "40.6872°, -73.9745°",
])("reads the decimal pair %j", (text) => {
  expect(parseCoordinates(text)).toEqual(BROOKLYN);
});

test.each(["40,6872 -73,9745", "40,6872; -73,9745", "40,6872, -73,9745", "40,6872,-73,9745"])(
  "reads the decimal commas in %j",
  (text) => {
    expect(parseCoordinates(text)).toEqual(BROOKLYN);
  },
);

test.each([
  `40°41'13.9"N 73°58'28.2"W`,
  "40° 41′ 13,9″ N, 73° 58′ 28,2″ W",
  "40°41.232'N 73°58.470'W",
  "40.6872° N, 73.9745° W",
  "N 40°41.232' W 73°58.470'",
])("reads the degrees and hemispheres in %j", (text) => {
  expect(parseCoordinates(text)).toEqual(BROOKLYN);
});

test("reads the southern hemisphere as negative", () => {
  expect(parseCoordinates("33°30'S 151°15'E")).toEqual({ lat: -33.5, lng: 151.25 });
});

test.each([
  "https://www.google.com/maps/@40.6872,-73.9745,17z",
  "https://www.google.com/maps/search/?api=1&query=40.6872%2C-73.9745",
  "https://www.google.com/maps/search/40.6872,+-73.9745",
  "Meet me here https://maps.google.com/?q=40.6872,-73.9745",
  "https://maps.apple.com/?ll=40.6872,-73.9745&q=Dropped%20Pin",
  "https://www.openstreetmap.org/#map=18/40.6872/-73.9745",
  "geo:0,0?q=40.6872,-73.9745(Shop)",
  "geo:40.6872,-73.9745",
])("reads the link %s", (text) => {
  expect(parseCoordinates(text)).toEqual(BROOKLYN);
});

test("prefers a link's place to the centre of its view", () => {
  const link = "https://www.google.com/maps/place/Shop/@40.5,-73.5,17z/data=!3d40.6872!4d-73.9745";
  expect(parseCoordinates(link)).toEqual(BROOKLYN);
});

test.each([
  "",
  "40.6872",
  "40,6872",
  "40,73",
  "91.0, 10.0",
  "40.0, 181.0",
  `40°61'00"N 73°58'28"W`,
  "18 Maple Street",
  "https://maps.app.goo.gl/AbCdEf123",
  "geo:0,0?q=Maple+Street",
])("refuses %j", (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
