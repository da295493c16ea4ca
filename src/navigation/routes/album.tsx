import { Stack } from "../stack";

export const albumRoutes = <Stack.Group>{null}</Stack.Group>;
