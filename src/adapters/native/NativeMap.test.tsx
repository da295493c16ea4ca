import { fireEvent, render, screen } from "@testing-library/react-native";
import MapView, { Marker } from "react-native-maps";

import { NativeMap } from "./NativeMap";
import type { MapProps } from "../views";

const mockAnimateToRegion = jest.fn();

// The library ships no mock.
jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual<typeof import("react")>("react");
  class FakeMapView extends Component<React.PropsWithChildren> {
    animateToRegion = mockAnimateToRegion;
    override render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: FakeMapView, Marker: () => null };
});

const BERLIN = { lat: 52.5, lng: 13.4, latSpan: 0.1, lngSpan: 0.2 };
const HAMBURG = { lat: 53.5, lng: 10, latSpan: 0.3, lngSpan: 0.4 };
const NATIVE_HAMBURG = { latitude: 53.5, longitude: 10, latitudeDelta: 0.3, longitudeDelta: 0.4 };

function createMap(props?: Partial<MapProps>) {
  return <NativeMap region={BERLIN} markers={[]} isInteractive {...props} />;
}

function emitMapEvent(name: string, payload: object) {
  fireEvent(screen.UNSAFE_getByType(MapView), name, payload);
}

test("the map moves to a new region", () => {
  render(createMap());

  screen.rerender(createMap({ region: HAMBURG }));

  expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_HAMBURG]]);
});

test("a pan is reported as a region", () => {
  const onRegionChange = jest.fn();
  render(createMap({ onRegionChange }));

  emitMapEvent("regionChangeComplete", NATIVE_HAMBURG);

  expect(onRegionChange).toHaveBeenCalledWith(HAMBURG);
});

test("the map does not move to the region that it reported", () => {
  render(createMap());
  emitMapEvent("regionChangeComplete", NATIVE_HAMBURG);

  screen.rerender(createMap({ region: HAMBURG }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test.each([
  { action: "press", expectedCalls: [[{ lat: 53.5, lng: 10 }]] },
  { action: "marker-press", expectedCalls: [] },
])("onPress gets only presses on the map itself: $action", ({ action, expectedCalls }) => {
  const onPress = jest.fn();
  render(createMap({ onPress }));

  emitMapEvent("press", { nativeEvent: { action, coordinate: { latitude: 53.5, longitude: 10 } } });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

test("a marker has its position and label", () => {
  render(createMap({ markers: [{ id: "soup", label: "Soup", lat: 1, lng: 2, content: null }] }));

  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    accessibilityLabel: "Soup",
    coordinate: { latitude: 1, longitude: 2 },
  });
});
