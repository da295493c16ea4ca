import { StackActions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/stack";
import { pressButton, renderScreen } from "@/testing/renderScreen";

import { useDiscardGuard } from "./useDiscardGuard";

const Stack = createNativeStackNavigator();

const getRouteName = () => navigationRef.getCurrentRoute()?.name;

function HomeScreen() {
  return null;
}

function leaveForm(formState: Parameters<typeof useDiscardGuard>[0]) {
  function FormScreen() {
    useDiscardGuard(formState);
    return null;
  }
  renderScreen(() => (
    <Stack.Navigator>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Form" component={FormScreen} />
    </Stack.Navigator>
  ));
  act(() => navigationRef.dispatch(StackActions.push("Form")));
  act(() => navigationRef.goBack());
}

test("leaving a changed form asks first", () => {
  leaveForm({ isDirty: true });

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  expect(getRouteName()).toBe("Form");
});

test("Discard leaves the form", async () => {
  leaveForm({ isDirty: true });

  await pressButton("Discard");

  expect(getRouteName()).toBe("Home");
});

test("a submission leaves without a question", () => {
  leaveForm({ isDirty: true, isSubmitting: true });

  expect(getRouteName()).toBe("Home");
});
