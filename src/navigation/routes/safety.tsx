import { Stack } from "../stack";

export const safetyRoutes = <Stack.Group>{null}</Stack.Group>;
