declare namespace NodeJS {
  /** Expo inlines these variables when it bundles the app. */
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_CONTACT_EMAIL?: string;
  }
}
