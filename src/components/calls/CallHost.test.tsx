import { act } from "@testing-library/react-native";

import { setCall } from "@/services/calls/state";
import type { CallStatus } from "@/stores/call.store";
import { showDialog, useDialogStore } from "@/stores/dialog.store";
import { renderScreen } from "@/testing/renderScreen";

import { CallHost } from "./CallHost";

function setCallStatus(status: CallStatus) {
  const peer = { id: "juniper-id", alias: "juniper" };
  const isIncoming = status === "incoming";
  act(() => setCall({ id: "call-id", connectionId: "pair", peer, isIncoming, status }));
}

test.each(["incoming", "missed"] as const)("status=%s opens the call screen", (status) => {
  const { onNavigate } = renderScreen(CallHost);

  setCallStatus(status);

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: "Call" }));
});

test("a hidden call stays hidden when it ends", () => {
  const { onNavigate } = renderScreen(CallHost);

  setCallStatus("ended");

  expect(onNavigate).not.toHaveBeenCalled();
});

test("an incoming call closes the dialog that would cover it", () => {
  showDialog({ title: "Remove juniper?", actions: [] });
  renderScreen(CallHost);

  setCallStatus("incoming");

  expect(useDialogStore.getState().dialog).toBeNull();
});
