import { selectPings } from "@/services/tracking/ping-rule";

const METRES_PER_DEGREE = 111_319.49;

function buildSample({ seconds = 0, northM = 0, accuracyM = 10 } = {}) {
  const lat = 40 + northM / METRES_PER_DEGREE;
  return { lat, lng: -74, accuracyM, timestamp: seconds * 1000, mocked: false };
}

test("the first sample of a session is a ping", () => {
  expect(selectPings(null, [buildSample()])).toHaveLength(1);
});

test.each([
  ["119 s and 99 m is not a ping", { seconds: 119, northM: 99 }, 0],
  ["120 s without moving is a ping", { seconds: 120 }, 1],
  ["100 m in 15 s is a ping", { seconds: 15, northM: 100 }, 1],
  ["an accuracy of 200 m is a ping", { seconds: 120, accuracyM: 200 }, 1],
  ["an accuracy of 201 m is not a ping", { seconds: 120, accuracyM: 201 }, 0],
  ["a sample older than the last ping is not a ping", { seconds: -15, northM: 500 }, 0],
])("%s", (_title, sample, expectedCount) => {
  expect(selectPings(buildSample(), [buildSample(sample)])).toHaveLength(expectedCount);
});

test("each sample of an unordered batch is compared with the ping before it", () => {
  const samples = [240, 60, 180, 120].map((seconds) => buildSample({ seconds }));

  const timestamps = selectPings(buildSample(), samples).map((ping) => ping.timestamp);

  expect(timestamps).toEqual([120_000, 240_000]);
});
