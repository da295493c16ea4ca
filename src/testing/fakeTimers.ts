/**
 * Leaves setImmediate real. Node stops running immediates, for the whole worker, if an unmount
 * passes a fake handle to the restored clearImmediate.
 */
export function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ["setImmediate", "clearImmediate"] });
}
