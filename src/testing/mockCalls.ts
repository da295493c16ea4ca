/** Returns the arguments of a mock function's first call. Throws if it has not been called. */
export function getFirstCall<Args extends unknown[]>(mock: { mock: { calls: Args[] } }): Args {
  const [args] = mock.mock.calls;
  if (!args) throw new Error("the mock function has not been called");
  return args;
}
