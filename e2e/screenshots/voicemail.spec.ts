import { getButton, getText, openTab, pressButton } from "../support/actions";
import { capture } from "../support/capture";
import { test } from "../support/fixtures";
import { openAnsweringMachine, openRecorderAfterMissedCall } from "../support/voicemail";

test("the answering machine and call times", async ({ openApp }) => {
  const page = await openApp("wren");
  await openAnsweringMachine(page);
  await capture(page, "voicemail-unheard");
  await pressButton(page, "Play message from juniper");
  await getText(page, /^0:0\d$/).waitFor();
  await pressButton(page, "Pause message from juniper");
  await page.mouse.wheel(0, 200);
  await capture(page, "voicemail-playback");
  await page.getByRole("radio", { name: "scheduled" }).click();
  await capture(page, "voicemail-scheduled");
  await pressButton(page, "Edit call times");
  await getButton(page, "Add a time").waitFor();
  await capture(page, "call-schedule");
  await pressButton(page, /^Fri, /);
  await getButton(page, "Save time").waitFor();
  await capture(page, "call-schedule-slot-editor");

  const emptyPage = await openApp("sable");
  await openAnsweringMachine(emptyPage);
  await capture(emptyPage, "voicemail-empty");
});

test("appointments", async ({ api, openApp }) => {
  await (await api.signIn("wren")).call("PUT", "/me/availability/mode", { callMode: "scheduled" });
  const page = await openApp("wren");
  await openTab(page, "plans");
  await getText(page, "Call with juniper").waitFor();
  await capture(page, "appointments");
  await pressButton(page, "Accept: Call with juniper");
  await capture(page, "appointment-accept-sheet");
  await pressButton(page, "Yes, I’ll be there");
  await openTab(page, "people");
  await pressButton(page, /^juniper/);
  await getButton(page, "Suggest a meeting").waitFor();
  await capture(page, "connection-appointments");
  await pressButton(page, "Suggest a meeting");
  await getButton(page, "Send suggestion").waitFor();
  await capture(page, "appointment-editor");
});

test("leaving a message", async ({ api, openApp }) => {
  const page = await openApp("wren");
  await openRecorderAfterMissedCall(page, api, "juniper");
  await getButton(page, "Start recording").waitFor();
  await capture(page, "leave-message");
  await pressButton(page, "Start recording");
  await getText(page, /^0:0[4-9]$/).waitFor();
  await capture(page, "leave-message-recording");
  await pressButton(page, "Stop recording");
  await getButton(page, "Send message").waitFor();
  await capture(page, "leave-message-review");
  await page.route("**/voicemails", (route) => route.abort());
  await pressButton(page, "Send message");
  await getText(page, "Couldn't upload").waitFor();
  await capture(page, "leave-message-upload-failed");
});
