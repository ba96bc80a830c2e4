declare module '*.wasm' {
  const assetUri: string;
  export default assetUri;
}
