/** Metro resolves an asset import to a module id on a phone and to a URL in a WebView. */
declare module '*.wasm' {
  const asset: number | string;
  export default asset;
}

declare module '*.woff2' {
  const asset: number | string;
  export default asset;
}
