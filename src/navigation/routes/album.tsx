import { AlbumScreen } from "@/screens/albums/AlbumScreen";
import { AttendeeSelectionScreen } from "@/screens/albums/AttendeeSelectionScreen";
import { PhotoScreen } from "@/screens/albums/PhotoScreen";

import { Stack } from "../stack";

export const albumRoutes = (
  <Stack.Group>
    <Stack.Screen name="Album" component={AlbumScreen} />
    <Stack.Screen
      name="Photo"
      component={PhotoScreen}
      // The swipe back would compete with the swipe to the previous photo.
      options={{ animation: "fade", gestureEnabled: false }}
    />
    <Stack.Screen name="AttendeeSelection" component={AttendeeSelectionScreen} />
  </Stack.Group>
);
