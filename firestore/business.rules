match /qrCodes/{shortCode} {
  allow read: if isStaff() || isOwner(resource.data.ownerId);
}

// No client reads qrScans, so a lapsed Pro cannot count those instead.
match /qrStats/{shortCode} {
  allow get: if isPro() && isOwner(resource.data.ownerId);
}

// Visitors get a page from its function, never from here.
match /businessPages/{uid} {
  allow get: if isOwner(uid);
  allow read: if isStaff();
}
