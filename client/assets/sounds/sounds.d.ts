declare module '*.wav' {
  /** Metro's asset id. */
  const assetId: number;
  export default assetId;
}
