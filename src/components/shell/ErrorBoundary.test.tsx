import { render, screen } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import { pressButton } from "@/testing/renderScreen";

import { ErrorBoundary } from "./ErrorBoundary";
import { Text } from "../ui/Text";

const failure = new Error("render failed");

function renderFailingChild() {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const Child = jest.fn().mockImplementation(() => {
    throw failure;
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return Child;
}

test("a rendering error is reported", () => {
  renderFailingChild();

  expect(getAdapters().crashReporter.recordError).toHaveBeenCalledWith(failure);
});

test("the app can be started again", async () => {
  renderFailingChild().mockImplementation(() => <Text>Recovered</Text>);

  await pressButton("Try again");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
