import { renderHook, waitFor } from "@testing-library/react-native";

import { getAdapters } from "@/adapters/adapters";
import { queryClient } from "@/services/queryClient";

import { useRestrictedAccountCleanup } from "./useRestrictedAccountCleanup";

test("only the safety plan's reminders stay scheduled", async () => {
  const { notifications } = getAdapters();
  jest
    .mocked(notifications.listScheduledIds)
    .mockResolvedValue(["gathering:soup", "appointment:call", "safety:due"]);

  renderHook(useRestrictedAccountCleanup);

  await waitFor(() =>
    expect(jest.mocked(notifications.cancel).mock.calls).toEqual([
      ["gathering:soup"],
      ["appointment:call"],
    ]),
  );
});

test("saved addresses are removed, and the safety plan is kept", () => {
  queryClient.setQueryData(["agenda", "going"], "Graefestraße 71");
  queryClient.setQueryData(["safety-plan"], "Corner café");

  renderHook(useRestrictedAccountCleanup);

  expect(queryClient.getQueriesData({})).toEqual([[["safety-plan"], "Corner café"]]);
});
