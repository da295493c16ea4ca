import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import PagerView from "react-native-pager-view";

import { NativePager } from "./NativePager";

function createPager(index: number, onIndexChange = jest.fn()) {
  return (
    <NativePager index={index} onIndexChange={onIndexChange}>
      <Text key="first">First</Text>
      <Text key="second">Second</Text>
    </NativePager>
  );
}

test("a swipe reports the new index", () => {
  const onIndexChange = jest.fn();
  render(createPager(0, onIndexChange));

  fireEvent(screen.UNSAFE_getByType(PagerView), "pageSelected", { nativeEvent: { position: 1 } });

  expect(onIndexChange).toHaveBeenCalledWith(1);
});

test("a new index turns the page", () => {
  render(createPager(0));
  const setPage = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, "setPage");

  screen.rerender(createPager(1));

  expect(setPage).toHaveBeenCalledWith(1);
});
