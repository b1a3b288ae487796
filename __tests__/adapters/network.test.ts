import NetInfo from "@react-native-community/netinfo";

import { createNetworkAdapter } from "@/adapters/native/network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function getNetInfoConfiguration() {
  createNetworkAdapter("https://api.example.com");
  return jest.mocked(NetInfo.configure).mock.calls[0][0];
}

test("checks reachability against the API instead of a Google host", () => {
  expect(getNetInfoConfiguration().reachabilityUrl).toBe("https://api.example.com/health/ping");
});

test.each([
  ["the API's 204", 204, true],
  ["a captive portal's 200", 200, false],
])("judges reachability by %s", async (_, status, expected) => {
  expect(await getNetInfoConfiguration().reachabilityTest({ status })).toBe(expected);
});

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  "reports online=$expected for connected=$isConnected and reachable=$isInternetReachable",
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createNetworkAdapter("https://api.example.com").subscribeToConnectivity(listener);

    jest.mocked(NetInfo.addEventListener).mock.calls[0][0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
