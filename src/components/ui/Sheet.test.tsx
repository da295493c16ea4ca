import { fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { pressButton, renderScreen } from "@/testing/renderScreen";

import { Sheet } from "./Sheet";
import { Text } from "./Text";

function renderSheet({ isDirty }: { isDirty: boolean }) {
  const onClose = jest.fn();
  renderScreen(() => (
    <Sheet title="A note" isDirty={isDirty} onClose={onClose}>
      <Text>The form</Text>
    </Sheet>
  ));
  return onClose;
}

test("an unchanged sheet closes at once", async () => {
  const onClose = renderSheet({ isDirty: false });

  await pressButton("Close");

  expect(onClose).toHaveBeenCalled();
});

test("the system's back button asks before it closes a changed sheet", () => {
  const onClose = renderSheet({ isDirty: true });

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test("Discard closes a changed sheet", async () => {
  const onClose = renderSheet({ isDirty: true });
  await pressButton("Close");

  await pressButton("Discard");

  expect(onClose).toHaveBeenCalled();
});
