import { screen } from "@testing-library/react-native";

import { queryClient } from "@/services/queryClient";
import { fakeServer } from "@/testing/fakeServer";
import { fillField, pressButton, pressControl, renderScreen } from "@/testing/renderScreen";

import { ReportScreen } from "./ReportScreen";

const SUBJECT = { targetType: "listing", targetId: "listing-id", alias: "otto" };
const DETAILS_LABEL = "Anything we should know? (optional)";

test("a report needs a reason", async () => {
  renderScreen(ReportScreen, SUBJECT);

  expect(await screen.findByRole("button", { name: "Send report" })).toBeDisabled();
  expect(screen.getByText("Choose what’s wrong first.")).toBeOnTheScreen();
});

test("a report sends its reason, details and the request to block", async () => {
  fakeServer.reply("POST /reports");
  renderScreen(ReportScreen, SUBJECT);
  await pressControl("radio", "Scam or spam");
  await fillField(DETAILS_LABEL, "Asks for money");
  await pressControl("checkbox", "Also block otto");

  await pressButton("Send report");

  expect(await screen.findByText("Thank you for telling us")).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /reports")[0]?.body).toEqual({
    targetType: "listing",
    targetId: "listing-id",
    reason: "scam",
    details: "Asks for money",
    shouldBlock: true,
  });
});

test("a report with a block clears the cached lists that are not on screen", async () => {
  fakeServer.reply("POST /reports");
  queryClient.setQueryData(["listings"], "otto's listing");
  renderScreen(ReportScreen, SUBJECT);
  await pressControl("radio", "Scam or spam");
  await pressControl("checkbox", "Also block otto");

  await pressButton("Send report");

  await screen.findByText("Thank you for telling us");
  expect(queryClient.getQueryData(["listings"])).toBeUndefined();
});

test("a refused report shows the reason and keeps the details", async () => {
  fakeServer.refuse("POST /reports", { code: "report_limit", retryAfterSeconds: 7200 });
  renderScreen(ReportScreen, SUBJECT);
  await pressControl("radio", "Harassment");
  await fillField(DETAILS_LABEL, "Keeps calling");

  await pressButton("Send report");

  expect(await screen.findByText(/You can send another in 2 hours/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Keeps calling")).toBeOnTheScreen();
});

test("an urgent reason points to the emergency services", async () => {
  renderScreen(ReportScreen, SUBJECT);

  await pressControl("radio", "Threats or danger");

  expect(screen.getByText(/call the emergency services first/)).toBeOnTheScreen();
});

test("a blocked member is not offered for blocking again", async () => {
  renderScreen(ReportScreen, { ...SUBJECT, isBlocked: true });
  await screen.findByText("Report otto’s listing");

  expect(screen.queryByRole("checkbox")).toBeNull();
});
