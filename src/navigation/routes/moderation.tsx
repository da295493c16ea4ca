import { Stack } from "../stack";

export const moderationRoutes = <Stack.Group>{null}</Stack.Group>;
