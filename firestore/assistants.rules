// Not even staff read a thread. assistantUsage has no rule: only the server touches it.
match /users/{uid}/assistantThreads/{threadId} {
  allow read, delete: if isOwner(uid);
}

match /assistantLibrary/corrections {
  allow get: if true;
}
