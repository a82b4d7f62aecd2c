import type { Coordinates } from '@sameway/contracts';

type CoordinateIndex = {
  /** Ids must be added in ascending order, as they are in a sorted OSM file. */
  add: (id: number, point: Coordinates) => void;
  find: (id: number) => Coordinates | undefined;
};

const FIELD_COUNT = 3;

/** A map from OSM id to position, outside the heap: a regional extract has more nodes than a Map can hold. */
export const createCoordinateIndex = (): CoordinateIndex => {
  let fields = new Float64Array(1024 * FIELD_COUNT);
  let entryCount = 0;

  const readField = (entryIndex: number, fieldIndex: number): number =>
    fields[entryIndex * FIELD_COUNT + fieldIndex] ?? NaN;

  return {
    add: (id, { lat, lng }) => {
      if (entryCount * FIELD_COUNT === fields.length) {
        const grownFields = new Float64Array(fields.length * 2);
        grownFields.set(fields);
        fields = grownFields;
      }
      fields.set([id, lat, lng], entryCount * FIELD_COUNT);
      entryCount += 1;
    },
    find: (id) => {
      let [low, high] = [0, entryCount - 1];
      while (low <= high) {
        const middle = (low + high) >>> 1;
        const middleId = readField(middle, 0);
        if (middleId === id) return { lat: readField(middle, 1), lng: readField(middle, 2) };
        if (middleId < id) low = middle + 1;
        else high = middle - 1;
      }
      return undefined;
    },
  };
};
