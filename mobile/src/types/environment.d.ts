/// <reference types="nativewind/types" />

declare module '*.css';

declare module '*.mbtiles' {
  const assetId: number;
  export default assetId;
}

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_PRIVACY_URL?: string;
    EXPO_PUBLIC_TERMS_URL?: string;
  }
}
