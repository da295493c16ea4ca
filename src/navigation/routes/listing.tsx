import { Stack } from "../stack";

export const listingRoutes = <Stack.Group>{null}</Stack.Group>;
