// Not even staff read a case number.
match /cases/{caseId} {
  allow read: if isOwner(resource.data.userId);
}
