import { screen } from "@testing-library/react-native";

import type { BlockedMember } from "@/services/generated/api";
import { fakeServer } from "@/testing/fakeServer";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { BlockedMembersScreen } from "./BlockedMembersScreen";

const OTTO: BlockedMember = { userId: "otto-id", alias: "otto", blockedAt: "2027-01-14T12:00:00Z" };

test("unblocking the last member empties the list", async () => {
  fakeServer.replyWithPage("GET /blocks", [OTTO]);
  fakeServer.reply("DELETE /blocks/otto-id");
  renderScreen(BlockedMembersScreen);
  await pressButton("Unblock otto");
  fakeServer.replyWithPage("GET /blocks", []);

  await pressButton("Unblock");

  expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
});

test("a blocked member can still be reported", async () => {
  fakeServer.replyWithPage("GET /blocks", [OTTO]);
  const { onNavigate } = renderScreen(BlockedMembersScreen);

  await pressButton("Report otto");

  expect(onNavigate).toHaveBeenCalledWith({
    name: "Report",
    params: { targetType: "user", targetId: "otto-id", alias: "otto", isBlocked: true },
  });
});

test("a member without an alias is shown as unavailable", async () => {
  fakeServer.replyWithPage("GET /blocks", [{ ...OTTO, alias: null }]);
  renderScreen(BlockedMembersScreen);

  expect(await screen.findByText("Unavailable member")).toBeOnTheScreen();
});
