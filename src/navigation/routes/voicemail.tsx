import { Stack } from "../stack";

export const voicemailRoutes = <Stack.Group>{null}</Stack.Group>;
