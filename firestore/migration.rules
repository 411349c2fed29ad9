match /users/{uid}/quizAttempts/{attemptId} {
  allow read: if isOwner(uid);
}
