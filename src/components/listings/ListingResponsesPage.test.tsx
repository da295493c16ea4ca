import { screen, waitFor } from "@testing-library/react-native";

import { fakeServer } from "@/testing/fakeServer";
import { createReceivedResponse } from "@/testing/listingFactories";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { ListingResponsesPage } from "./ListingResponsesPage";

beforeEach(() => fakeServer.replyWithPage("GET /listing-responses", [createReceivedResponse()]));

test("accepting opens the new connection", async () => {
  fakeServer.reply("POST /listing-responses/from-esme/accept", { connectionId: "with-esme" });
  const { onNavigate } = renderScreen(ListingResponsesPage);

  await pressButton("Accept esme");

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({
      name: "Connection",
      params: { connectionId: "with-esme" },
    }),
  );
});

test("ignoring says that the sender is not told", async () => {
  fakeServer.reply("POST /listing-responses/from-esme/ignore");
  renderScreen(ListingResponsesPage);
  await pressButton("Ignore esme");

  await pressButton("Ignore");

  expect(await screen.findByText("Ignored. They won’t be told.")).toBeOnTheScreen();
});
