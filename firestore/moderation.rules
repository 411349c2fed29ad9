// `reports` has no rule: not even staff learn who reported what.

match /reportGroups/{id} {
  allow read: if isStaff();
}

match /moderationLog/{id} {
  allow read: if isStaff();
}

match /suspensions/{uid} {
  allow read: if isStaff();
}

match /blockLists/{uid} {
  allow get: if isOwner(uid);
}
