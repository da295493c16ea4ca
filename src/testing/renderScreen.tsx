import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { render, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { Modal } from "react-native";

import { DialogHost } from "@/components/ui/DialogHost";
import { ToastHost } from "@/components/ui/ToastHost";
import { navigationRef } from "@/navigation/stack";
import { queryClient } from "@/services/queryClient";

const Stack = createNativeStackNavigator();

/** Renders one screen. `onNavigate` receives `{name, params}` when it tries to open another. */
export function renderScreen(component: ComponentType<never>, params?: object) {
  const onNavigate = jest.fn();
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer
        ref={navigationRef}
        onUnhandledAction={({ payload }) => onNavigate(payload)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="Subject"
            // A screen declares its own route params, which this untyped navigator does not know.
            component={component as ComponentType}
            initialParams={params}
          />
        </Stack.Navigator>
        <DialogHost />
        <ToastHost />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  return { onNavigate };
}

/** While a sheet is open, only its controls are found. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await waitFor(() =>
    within(screen.UNSAFE_queryByType(Modal) ?? screen.UNSAFE_root).getByRole(role, { name }),
  );
  await userEvent.press(control);
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
