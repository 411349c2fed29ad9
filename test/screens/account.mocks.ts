// A test gives authors as `profiles/<uid>` documents.
jest.mock('@/services/profiles', () => ({
  readProfile: (uid) => require('@/services/database').readDoc(`profiles/${uid}`),
}));
