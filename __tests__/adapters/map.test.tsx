import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";

import { createNativeMap } from "@/adapters/native/map";
import { ANIMATION_DURATION_MS, darkTheme } from "@/constants/theme";

const mockAnimateToRegion = jest.fn();
const mockUseColorScheme = jest.fn();

jest.mock("react-native/Libraries/Utilities/useColorScheme", () => ({
  __esModule: true,
  default: () => mockUseColorScheme(),
}));

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  function Marker(props) {
    return <View testID="marker" {...props} />;
  }
  function Shape(props) {
    return <View testID="shape" {...props} />;
  }
  const components = { default: MapView, Marker, Polyline: Shape, Circle: Shape };
  return { __esModule: true, ...components, PROVIDER_GOOGLE: "google" };
});

const REGION = { lat: 41.88, lng: -87.63, latDelta: 0.2, lngDelta: 0.1 };
const { MapView, Marker, Polyline, Circle } = createNativeMap({ hasGoogleMapsKey: true });

function renderMap(props = {}) {
  const defaults = { targetRegion: REGION, isInteractive: true, bottomInset: 0 };
  render(<MapView {...defaults} onRegionChange={jest.fn()} {...props} />);
  return screen.getByTestId("map");
}

function createMarker(appearanceKey, lat = 41.88) {
  const size = { width: 44, height: 44 };
  return (
    <Marker lat={lat} lng={-87.63} size={size} appearanceKey={appearanceKey} accessibilityLabel="A">
      <Text>AO</Text>
    </Marker>
  );
}

function drawMarker() {
  fireEvent(screen.getByText("AO"), "layout");
  act(() => jest.advanceTimersByTime(300));
}

function isMarkerTracked() {
  return screen.getByTestId("marker").props.tracksViewChanges;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockUseColorScheme.mockReturnValue("light");
});

describe("availability", () => {
  test("a build without a Google Maps key has a map on iOS only", () => {
    expect(createNativeMap({ hasGoogleMapsKey: false }).isAvailable).toBe(Platform.OS === "ios");
  });

  test("a build with a key uses Google Maps", () => {
    expect(renderMap().props.provider).toBe("google");
  });
});

describe("MapView", () => {
  test("holds the move to the target region until the map is ready", () => {
    const map = renderMap();
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    fireEvent(map, "mapReady");

    expect(mockAnimateToRegion).toHaveBeenCalledWith(
      { latitude: 41.88, longitude: -87.63, latitudeDelta: 0.2, longitudeDelta: 0.1 },
      ANIMATION_DURATION_MS,
    );
  });

  test("reports a positive span across the antimeridian", () => {
    const onRegionChange = jest.fn();
    const region = { latitude: -17, longitude: 180, latitudeDelta: 2, longitudeDelta: -359 };

    fireEvent(renderMap({ onRegionChange }), "regionChangeComplete", region);

    expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lng: 180, latDelta: 2, lngDelta: 1 });
  });

  test("reports a press on the map, but not one on a marker", () => {
    const onPress = jest.fn();
    const map = renderMap({ onPress });
    const coordinate = { latitude: 1, longitude: 2 };

    fireEvent(map, "press", { nativeEvent: { action: "marker-press", coordinate } });
    fireEvent(map, "press", { nativeEvent: { action: "press", coordinate } });

    expect(onPress.mock.calls).toEqual([[{ lat: 1, lng: 2 }]]);
  });

  test("ignores gestures when it is not interactive", () => {
    expect(renderMap({ isInteractive: false }).props).toMatchObject({
      pointerEvents: "none",
      scrollEnabled: false,
      zoomEnabled: false,
    });
  });

  test("follows the dark colour scheme", () => {
    mockUseColorScheme.mockReturnValue("dark");

    const { userInterfaceStyle, customMapStyle } = renderMap().props;

    expect(userInterfaceStyle).toBe("dark");
    expect(customMapStyle[0].stylers).toEqual([{ color: darkTheme.colors.mapLand }]);
  });
});

describe("Marker", () => {
  test("is tracked until its content is drawn", () => {
    render(createMarker("fresh"));
    expect(isMarkerTracked()).toBe(true);

    drawMarker();

    expect(isMarkerTracked()).toBe(false);
  });

  test("is tracked again while a new appearance is drawn", () => {
    render(createMarker("fresh"));
    drawMarker();

    screen.rerender(createMarker("stale"));
    expect(isMarkerTracked()).toBe(true);

    drawMarker();
    expect(isMarkerTracked()).toBe(false);
  });

  test("is not tracked again when it only moves", () => {
    render(createMarker("fresh"));
    drawMarker();

    screen.rerender(createMarker("fresh", 41.9));

    expect(isMarkerTracked()).toBe(false);
  });
});

test("Polyline passes its points as latitude and longitude", () => {
  render(<Polyline coordinates={[{ lat: 1, lng: 2 }]} color="red" width={4} />);

  expect(screen.getByTestId("shape").props.coordinates).toEqual([{ latitude: 1, longitude: 2 }]);
});

test("Circle passes its centre and its radius in metres", () => {
  render(<Circle center={{ lat: 1, lng: 2 }} radiusM={300} strokeColor="red" fillColor="red" />);

  expect(screen.getByTestId("shape").props).toMatchObject({
    center: { latitude: 1, longitude: 2 },
    radius: 300,
  });
});
