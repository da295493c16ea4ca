import {
  fillField,
  getButton,
  getText,
  openFromAgenda,
  openGathering,
  openTab,
  pressButton,
} from "../support/actions";
import { capture } from "../support/capture";
import { test } from "../support/fixtures";
import { formatDaysAfterStart } from "../support/time";

const LONGEST_GATHERING = {
  title: "An extraordinarily unhurried midwinter supper for neighbours and near strangers",
  type: "dinner",
  description: "Soup, bread and a very long conversation. ".repeat(47),
  startDate: formatDaysAfterStart(1),
  startTime: "06:00",
  endTime: "03:00",
  localityId: 2884161,
  neighbourhood: "Between the canal, the old gasworks and the hospital gardens",
  address: "Graefestraße 71, through the second courtyard, ".repeat(4),
  arrivalInstructions: "Ring twice and wait, then ring once more. ".repeat(11),
  pin: null,
  capacity: 50,
  rules: Array(10).fill(
    "Everybody dries at least one dish, and nobody apologises for it, ".repeat(2).slice(0, 120),
  ),
  phonesAwaySuggested: true,
  visibility: "public",
};

test("a guest's screens", async ({ openApp }) => {
  const page = await openApp("wren");
  await getText(page, "Long-table soup night").waitFor();
  await capture(page, "feed");
  await openGathering(page, "Long-table soup night");
  await capture(page, "gathering");
  await pressButton(page, "Request invite");
  await capture(page, "gathering-rules-sheet");
  await page.keyboard.press("Escape");
  await pressButton(page, "Back");
  await openTab(page, "plans");
  await getText(page, "Birthday noodles").waitFor();
  await capture(page, "agenda");
  await openGathering(page, "Slow loop round the canal");
  await getText(page, "From the host").waitFor();
  await capture(page, "gathering-approved");
  await getButton(page, "Make a safety plan").scrollIntoViewIfNeeded();
  await capture(page, "gathering-approved-venue");
  await pressButton(page, "Back");
  await openGathering(page, "Cards for beginners");
  await capture(page, "gathering-requested");
  await pressButton(page, "Back");
  await openGathering(page, "Tea and tall tales");
  await capture(page, "gathering-check-in");
  await pressButton(page, "Back");
  await openFromAgenda(page, "past", "Harvest supper");
  await capture(page, "gathering-ended");
  await pressButton(page, "Back");
  await openTab(page, "paper");
  await openGathering(page, "Two chairs and a filter");
  await capture(page, "gathering-full");
  await pressButton(page, "Tell me if a seat opens");
  await getButton(page, "Don’t tell me").waitFor();
  await capture(page, "gathering-full-subscribed");
});

test("a host's screens", async ({ openApp }) => {
  const page = await openApp("wren");
  await openFromAgenda(page, "hosting", "Silent reading, loud cake");
  await capture(page, "gathering-hosting");
  await pressButton(page, "Invite people");
  await getButton(page, "Invite marigold").waitFor();
  await capture(page, "invitations");
  await pressButton(page, "Back");
  await pressButton(page, "Announcements");
  await getText(page, "The cake is poppy seed").waitFor();
  await capture(page, "announcements");
  await pressButton(page, "Back");
  await pressButton(page, "Host again");
  await getButton(page, "Publish gathering").waitFor();
  await capture(page, "gathering-duplicate");
  await pressButton(page, "Back");
  await pressButton(page, /^Your guests/);
  await getButton(page, "Approve sable").waitFor();
  await capture(page, "guest-list");
  await pressButton(page, "Edit gathering");
  await getButton(page, "Save changes").waitFor();
  await capture(page, "gathering-editor");
  await fillField(page, "Title", "");
  await pressButton(page, "Save changes");
  await getText(page, "Please fill this in.").waitFor();
  await capture(page, "gathering-editor-errors");

  const runningHost = await openApp("sable");
  await openFromAgenda(runningHost, "hosting", "Tea and tall tales");
  await pressButton(runningHost, "Your guests");
  await pressButton(runningHost, "Check in otto_b");
  await getText(runningHost, "checked in").waitFor();
  await capture(runningHost, "guest-list-check-in");
});

test("the longest text, through each decision of the host", async ({ api, openApp }) => {
  const host = await api.signIn("marigold");
  const guest = await api.signIn("wren");
  const path = `/gatherings/${(await host.call("POST", "/gatherings", LONGEST_GATHERING)).id}`;
  await guest.call("PUT", `${path}/invite`, { rulesAccepted: true, rulesVersion: 1 });
  const [{ inviteId }] = (await host.call("GET", `${path}/guests?isSeated=false`)).items;
  await host.call("POST", `${path}/guests/${inviteId}/approve`);
  const page = await openApp("wren");
  await openFromAgenda(page, "going", LONGEST_GATHERING.title);
  await capture(page, "gathering-longest");
  await getButton(page, "Directions").scrollIntoViewIfNeeded();
  await capture(page, "gathering-longest-venue");

  await host.call("PUT", path, { ...LONGEST_GATHERING, description: "", rules: ["Shoes off"] });
  await getButton(page, "Read the new rules").waitFor();
  await capture(page, "gathering-rules-changed");
  await pressButton(page, "Read the new rules");
  await capture(page, "gathering-new-rules-sheet");
  await page.keyboard.press("Escape");

  await host.call("POST", `${path}/guests/${inviteId}/decline`);
  await getText(page, "can’t offer you a seat this time").waitFor();
  await capture(page, "gathering-declined");

  const hostPage = await openApp("ravi");
  await openFromAgenda(hostPage, "hosting", "Chess in the park");
  await capture(hostPage, "gathering-cancelled");
});

test("invite codes and landing pages", async ({ api, openApp }) => {
  const page = await openApp("sable");
  await openTab(page, "plans");
  await pressButton(page, /invite code/);
  await capture(page, "invite-code");
  await fillField(page, "Code or link", "birth day 26");
  await pressButton(page, "Open invitation");
  await getText(page, "That code doesn’t open anything").waitFor();
  await capture(page, "invite-code-wrong");
  await fillField(page, "Code or link", "birthday 27");
  await pressButton(page, "Open invitation");
  await getButton(page, "Not this time").waitFor();
  await capture(page, "gathering-invited");

  await page.goto(`${api.url}/invite/B1RTH-DAY27`);
  await capture(page, "web-invite-private");
  const host = await api.signIn("wren");
  const [{ id }] = (await host.call("GET", "/agenda?section=hosting")).items;
  await page.goto((await host.call("GET", `/gatherings/${id}/invite-link`)).url);
  await capture(page, "web-invite-public");
  await page.goto(`${api.url}/invite/B1RTH`);
  await capture(page, "web-invite-incomplete");
});
