import { StackActions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { dehydrate } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/stack";
import {
  persistOptions,
  queryClient,
  refetchQueries,
  SHORT_LIST_PAGE_COUNT,
} from "@/services/queryClient";
import { renderScreen } from "@/testing/renderScreen";

import { usePagedQuery } from "./usePagedQuery";

const QUERY_KEY = ["numbers"];
const LONG_LIST_PAGE_COUNT = SHORT_LIST_PAGE_COUNT + 1;
const Stack = createNativeStackNavigator();

function createPage(cursor = "0") {
  return { items: [cursor], nextCursor: String(Number(cursor) + 1) };
}

/** Renders a screen whose list has `pageCount` fresh pages. Returns the spy that fetches pages. */
function renderList(pageCount: number) {
  const pageParams = Array.from({ length: pageCount }, (_, index) => String(index));
  const pages = pageParams.map((cursor) => createPage(cursor));
  queryClient.setQueryData(QUERY_KEY, { pages, pageParams });
  const fetchPage = jest.fn(async (cursor?: string) => createPage(cursor));

  function ListScreen() {
    usePagedQuery({ queryKey: QUERY_KEY, fetchPage, isPersisted: true });
    return null;
  }

  renderScreen(() => (
    <Stack.Navigator>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="Other" component={OtherScreen} />
    </Stack.Navigator>
  ));
  return fetchPage;
}

function OtherScreen() {
  return null;
}

const leaveList = () => act(() => navigationRef.dispatch(StackActions.push("Other")));
const returnToList = () => act(() => navigationRef.goBack());
const waitUntilIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

test("a second refetch stops the first one after its current page", async () => {
  const fetchPage = renderList(LONG_LIST_PAGE_COUNT);

  act(refetchQueries);
  act(refetchQueries);
  await waitUntilIdle();

  expect(fetchPage).toHaveBeenCalledTimes(1 + LONG_LIST_PAGE_COUNT);
});

test("a short list refetches behind another screen", async () => {
  const fetchPage = renderList(SHORT_LIST_PAGE_COUNT);
  leaveList();

  act(refetchQueries);
  await waitUntilIdle();

  expect(fetchPage).toHaveBeenCalledTimes(SHORT_LIST_PAGE_COUNT);
});

test("a long list defers its refetch until its screen is focused", async () => {
  const fetchPage = renderList(LONG_LIST_PAGE_COUNT);
  leaveList();
  act(refetchQueries);
  expect(fetchPage).not.toHaveBeenCalled();

  returnToList();
  await waitUntilIdle();

  expect(fetchPage).toHaveBeenCalledTimes(LONG_LIST_PAGE_COUNT);
});

test("a long list restarts a running refetch behind another screen", async () => {
  const fetchPage = renderList(LONG_LIST_PAGE_COUNT);
  act(refetchQueries);
  leaveList();

  act(refetchQueries);
  await waitUntilIdle();

  expect(fetchPage.mock.calls.filter(([cursor]) => cursor === "0")).toHaveLength(2);
});

test("only the first pages of a long list are stored on the device", () => {
  renderList(LONG_LIST_PAGE_COUNT);

  const [query] = dehydrate(queryClient, persistOptions.dehydrateOptions).queries;

  expect(query?.state.data).toHaveProperty("pages.length", SHORT_LIST_PAGE_COUNT);
});
