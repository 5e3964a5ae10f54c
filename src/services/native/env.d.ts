// react-native-dotenv inlines these values at build time. Metro refuses a release bundle without the four URLs.
declare module '@env' {
  export const SERVER_URL: string;
  export const TERMS_URL: string;
  export const PRIVACY_URL: string;
  export const SUPPORT_URL: string;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
}
