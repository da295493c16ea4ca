import { screen } from "@testing-library/react-native";

import { queryClient } from "@/services/queryClient";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { ReportMenuButton } from "./ReportMenuButton";

const TARGET = { targetType: "signal", targetId: "signal-id" } as const;

async function openMenu() {
  const result = renderScreen(() => <ReportMenuButton {...TARGET} alias="otto" />);
  await pressButton("More options, otto");
  return result;
}

test("Report opens the form for the target", async () => {
  const { onNavigate } = await openMenu();

  await pressButton("Report");

  expect(onNavigate).toHaveBeenCalledWith({ name: "Report", params: { ...TARGET, alias: "otto" } });
});

test("a confirmed block sends the target", async () => {
  fakeServer.reply("POST /blocks");
  await openMenu();
  await pressButton("Block otto");

  await pressButton("Block");

  expect(await screen.findByText("otto is blocked")).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /blocks")[0]?.body).toEqual(TARGET);
});

test("a block clears the cached lists that are not on screen", async () => {
  fakeServer.reply("POST /blocks");
  queryClient.setQueryData(["listings"], "otto's listing");
  await openMenu();
  await pressButton("Block otto");

  await pressButton("Block");

  await screen.findByText("otto is blocked");
  expect(queryClient.getQueryData(["listings"])).toBeUndefined();
});

test("a dismissed confirmation blocks nobody", async () => {
  await openMenu();
  await pressButton("Block otto");

  await pressButton("Not now");

  expect(fakeServer.listRequests("POST /blocks")).toEqual([]);
});

test("a failed block says so", async () => {
  await openMenu();
  await pressButton("Block otto");

  await pressButton("Block");

  expect(await screen.findByText(/We can’t reach Porchlight/)).toBeOnTheScreen();
});
