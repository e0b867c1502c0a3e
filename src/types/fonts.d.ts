declare module '*.ttf' {
  /** Metro's asset id. */
  const assetId: number;
  export default assetId;
}
