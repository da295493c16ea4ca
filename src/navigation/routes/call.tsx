import { Stack } from "../stack";

export const callRoutes = <Stack.Group>{null}</Stack.Group>;
