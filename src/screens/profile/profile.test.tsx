import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/services/queryClient";
import { createAccount } from "@/testing/factories";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { AgeGateScreen } from "./AgeGateScreen";
import { ProfileEditScreen } from "./ProfileEditScreen";
import { ProfileScreen } from "./ProfileScreen";
import { ProfileSetupScreen } from "./ProfileSetupScreen";

function renderProfileEditor() {
  queryClient.setQueryData(["account"], createAccount());
  renderScreen(ProfileEditScreen);
}

test("a birth date is not sent until the age is confirmed", async () => {
  renderScreen(AgeGateScreen);
  await fillField("Date of birth", "1990-05-17");

  await pressButton("Continue");

  expect(await screen.findByText(/^Born 17 May 1990/)).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /me/age-check")).toEqual([]);
});

test("joining needs the terms", async () => {
  renderScreen(ProfileSetupScreen, { birthDate: "1990-05-17" });
  await fillField("Alias", "lark");
  await pressControl("checkbox", "books");
  await pressControl("checkbox", "tea");

  await pressButton("Open the paper");

  expect(await screen.findByText("Please accept them to join.")).toBeOnTheScreen();
});

test("a taken alias is explained and the draft is kept", async () => {
  fakeServer.refuse("PUT /me/profile", { code: "alias_taken", field: "alias" });
  renderProfileEditor();
  await fillField("Alias", "otto");

  await pressButton("Save changes");

  expect(await screen.findByText("Someone already goes by that. Try another.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("otto")).toBeOnTheScreen();
});

test("a bio of 500 emoji is within the limit", async () => {
  renderProfileEditor();
  await fillField("About you", "🍲".repeat(500));

  await pressButton("Save changes");

  await waitFor(() => expect(fakeServer.listRequests("PUT /me/profile")).toHaveLength(1));
});

test("dropping a public interest promotes another", async () => {
  renderProfileEditor();

  await userEvent.press(screen.getByLabelText("books"));

  expect(screen.getByRole("checkbox", { name: "Show film publicly" })).toBeChecked();
});

test("the profile tab shows the member's own words", async () => {
  fakeServer.reply("GET /me", createAccount());
  renderScreen(ProfileScreen);

  expect(await screen.findByText("Reads on trams.")).toBeOnTheScreen();
});
