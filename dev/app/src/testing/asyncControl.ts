type Deferred<Value> = { promise: Promise<Value>; resolve: (value: Value) => void };

/** A promise that the test resolves, to hold a response until other things have happened. */
export const createDeferred = <Value>(): Deferred<Value> => {
  let resolve: (value: Value) => void = () => undefined;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
};

/** Resolves once `isSatisfied` holds, checking now and on each notification from `subscribe`. */
export const waitUntil = (
  subscribe: (listener: () => void) => () => void,
  isSatisfied: () => boolean,
): Promise<void> =>
  new Promise((resolve) => {
    const check = (): void => {
      if (!isSatisfied()) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = subscribe(check);
    check();
  });
