export type CallParams = { Call: undefined };
