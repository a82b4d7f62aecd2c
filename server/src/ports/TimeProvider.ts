/** The only source of time, in SQL too, so that tests advance it instead of waiting. */
export type TimeProvider = {
  getNow: () => Date;
};
