declare namespace NodeJS {
  /** The build settings of docs/building.md. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    GOOGLE_SERVICES_JSON?: string;
    GOOGLE_SERVICE_INFO_PLIST?: string;
  }
}
