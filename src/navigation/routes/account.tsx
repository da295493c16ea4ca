import { Stack } from "../stack";

export const accountRoutes = <Stack.Group>{null}</Stack.Group>;
