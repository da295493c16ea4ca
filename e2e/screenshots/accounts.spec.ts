import { POSITIONS } from "../../dev/positions";
import {
  enterBirthDate,
  fillField,
  getText,
  openTab,
  pressButton,
  signInWithCode,
} from "../support/actions";
import { capture } from "../support/capture";
import { test } from "../support/fixtures";
import { formatBirthDate } from "../support/time";

test("signing up", async ({ api, openApp }) => {
  const page = await openApp();
  await fillField(page, "E-mail or phone", "lark@example.com");
  await capture(page, "welcome");
  await pressButton(page, "Send me a code");
  await fillField(page, "Code", "000000");
  await getText(page, "That code isn’t right").waitFor();
  await capture(page, "code-wrong");
  const [message = ""] = await api.listMessages("lark@example.com");
  await fillField(page, "Code", message.slice(0, 6));
  await getText(page, "When were you born?").waitFor();
  await capture(page, "age-gate");
  await enterBirthDate(page, "1990-05-17");
  await getText(page, "Introduce yourself").waitFor();
  await capture(page, "profile-setup");

  const underagePage = await openApp();
  await signInWithCode(underagePage, api, "fledgling@example.com");
  await enterBirthDate(underagePage, formatBirthDate(17));
  await getText(underagePage, "You need to be 18 or older").waitFor();
  await capture(underagePage, "underage");
});

test("the profile and an empty area", async ({ openApp }) => {
  const page = await openApp("wren", { position: POSITIONS.London });
  await getText(page, "Nothing nearby yet").waitFor();
  await capture(page, "feed-empty");
  await openTab(page, "you");
  await capture(page, "profile");
  await pressButton(page, "Edit profile");
  await fillField(page, "About you", "I read on trams and miss my stop. ".repeat(16));
  await capture(page, "profile-edit-longest");
});
