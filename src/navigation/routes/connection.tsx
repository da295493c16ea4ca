import { Stack } from "../stack";

export const connectionRoutes = <Stack.Group>{null}</Stack.Group>;
