/// <reference types="expo/types/metro-require" />

declare module '*.css';

declare module '*.wasm' {
  const url: string;
  export default url;
}
