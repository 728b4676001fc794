/** Runs the pending promise callbacks without moving the fake clock. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
