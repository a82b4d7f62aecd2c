export const isClosed = (nodeIds: readonly number[]): boolean =>
  nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);

/** Joins a multipolygon's member ways end to end. Rings that the extract cuts open are dropped. */
export const assembleRings = (ways: readonly number[][]): number[][] => {
  const unusedWays = [...ways];
  const rings: number[][] = [];
  for (let ring = unusedWays.pop(); ring; ring = unusedWays.pop()) {
    const endId = ring.at(-1);
    if (isClosed(ring)) {
      rings.push(ring);
      continue;
    }
    const nextIndex = unusedWays.findIndex((way) => way[0] === endId || way.at(-1) === endId);
    const [nextWay] = nextIndex < 0 ? [] : unusedWays.splice(nextIndex, 1);
    if (nextWay)
      unusedWays.push([...ring, ...(nextWay[0] === endId ? nextWay : nextWay.toReversed()).slice(1)]);
  }
  return rings;
};
