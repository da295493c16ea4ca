import { ListingComposerScreen } from "@/screens/listings/ListingComposerScreen";
import { ListingEditorScreen } from "@/screens/listings/ListingEditorScreen";
import { ListingResponseScreen } from "@/screens/listings/ListingResponseScreen";
import { ListingScreen } from "@/screens/listings/ListingScreen";
import { MyListingsScreen } from "@/screens/listings/MyListingsScreen";

import { Stack } from "../stack";

export const listingRoutes = (
  <Stack.Group>
    <Stack.Screen name="Listing" component={ListingScreen} />
    <Stack.Screen name="ListingComposer" component={ListingComposerScreen} />
    <Stack.Screen name="ListingEditor" component={ListingEditorScreen} />
    <Stack.Screen name="ListingResponse" component={ListingResponseScreen} />
    <Stack.Screen name="MyListings" component={MyListingsScreen} />
  </Stack.Group>
);
