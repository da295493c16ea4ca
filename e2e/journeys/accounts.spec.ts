import {
  enterBirthDate,
  fillField,
  getText,
  pressButton,
  signInWithCode,
} from "../support/actions";
import { expect, test } from "../support/fixtures";
import { formatBirthDate } from "../support/time";

test(
  "a 17-year-old is turned away without a profile",
  { tag: "@age-gate" },
  async ({ api, openApp }) => {
    const page = await openApp();
    await signInWithCode(page, api, "teen@example.com");

    await enterBirthDate(page, formatBirthDate(17));

    await expect(getText(page, "You need to be 18 or older")).toBeVisible();
    expect((await (await api.signIn("teen")).call("GET", "/me")).profile).toBeNull();
  },
);

test("a member who refuses location types a neighbourhood", async ({ openApp }) => {
  const page = await openApp("wren", { locationPermission: "blocked" });

  await pressButton(page, "Type a city or neighbourhood");
  await fillField(page, "City or neighbourhood", "neukolln");
  await pressButton(page, /^Neukölln, /);

  await expect(getText(page, "Long-table soup night")).toBeVisible();
});

test("a revoked session returns the open app to sign-in", async ({ api, openApp }) => {
  const page = await openApp("wren");
  await expect(getText(page, "Long-table soup night")).toBeVisible();

  await (await api.signIn("wren")).call("DELETE", "/auth/other-sessions");

  await expect(getText(page, "You’ve been signed out")).toBeVisible();
});
