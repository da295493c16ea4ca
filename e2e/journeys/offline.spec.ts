import { getButton, getText, openFromAgenda, openTab, pressButton } from "../support/actions";
import { restartWithoutServer, waitUntilCached } from "../support/device";
import { expect, test } from "../support/fixtures";

test.describe("offline", { tag: "@offline" }, () => {
  test("a cold start shows the saved paper, listings, plans and address", async ({
    api,
    openApp,
  }) => {
    const page = await openApp("wren");
    await waitUntilCached(page, "Long-table soup night");
    await openTab(page, "personals");
    await waitUntilCached(page, "Reads the last page first");
    await waitUntilCached(page, "Maybachufer");

    await restartWithoutServer(page, api);

    await expect(getText(page, "Long-table soup night")).toBeVisible();
    await openTab(page, "personals");
    await expect(getText(page, "Reads the last page first")).toBeVisible();
    await openFromAgenda(page, "going", "Slow loop round the canal");
    await expect(getText(page, "Maybachufer, by the second bridge")).toBeVisible();
  });

  test("the rescue call rings after a cold start", async ({ api, openApp }) => {
    const page = await openApp("wren");
    await waitUntilCached(page, "Long-table soup night");
    await restartWithoutServer(page, api);

    await pressButton(page, "Safety kit");
    await page.getByRole("radio", { name: "now" }).click();
    await pressButton(page, "Rescue call");

    await expect(getButton(page, "Answer")).toBeVisible();
  });

  test("the signal and calls are disabled without a network", async ({ openApp }) => {
    const page = await openApp("wren");
    await openTab(page, "people");
    await expect(getButton(page, "Call juniper")).toBeEnabled();

    await page.context().setOffline(true);

    await expect(getButton(page, "Call juniper")).toBeDisabled();
    await openTab(page, "signal");
    await expect(page.getByRole("switch", { name: "Your light" })).toBeDisabled();
    await expect(getText(page, "need a live connection")).toBeVisible();
  });

  test("the app catches up by itself when the server is back", async ({ api, openApp }) => {
    const page = await openApp("wren");
    await waitUntilCached(page, "Long-table soup night");
    const restoreServer = await restartWithoutServer(page, api);
    const host = await api.signIn("marigold");
    const [soupNight] = (await host.call("GET", "/agenda?section=hosting")).items;
    await host.call("POST", `/gatherings/${soupNight.id}/cancel`);

    restoreServer();

    await expect(getText(page, /^Offline$/)).toBeHidden();
    await expect(getText(page, "Long-table soup night")).toBeHidden();
  });

  test("an address leaves the device with the seat", async ({ api, openApp }) => {
    const page = await openApp("wren");
    await waitUntilCached(page, "Maybachufer");
    const host = await api.signIn("otto_b");
    const [walk] = (await host.call("GET", "/agenda?section=hosting")).items;

    await host.call("POST", `/gatherings/${walk.id}/cancel`);

    await expect
      .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
      .not.toContain("Maybachufer");
  });
});
