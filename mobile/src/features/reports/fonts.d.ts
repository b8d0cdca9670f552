declare module '*.ttf' {
  /** The number under which Metro registers the file. */
  const asset: number;
  export default asset;
}
