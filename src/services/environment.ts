/** The operator's settings. Expo inlines only variables that are written out in full. */
export const environment = {
  firebaseApiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
  firebaseProjectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
  functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL ?? '',
  contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL ?? '',
  pagesUrl: process.env.EXPO_PUBLIC_PAGES_URL ?? '',
};

export type Settings = typeof environment;

const REQUIRED = ['firebaseApiKey', 'firebaseProjectId', 'functionsUrl', 'contactEmail'] as const;

/** The variables that a working app still needs. */
export function missingVariables(settings: Settings): string[] {
  const missing = REQUIRED.filter((name) => !settings[name]);
  return missing.map((name) => `EXPO_PUBLIC_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`);
}
