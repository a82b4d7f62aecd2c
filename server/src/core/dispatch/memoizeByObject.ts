/** Computes a result once per argument, which must never be mutated, and keeps it while the argument lives. */
export const memoizeByObject = <Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): ((argument: Argument) => Result) => {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    const cachedResult = results.get(argument);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(argument);
    results.set(argument, result);
    return result;
  };
};
