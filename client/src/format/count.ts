/** "1 driver", "4 drivers". `noun` must have a regular plural. */
export const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
