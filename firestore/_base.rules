// Whatever is not allowed here is denied. Functions use the Admin SDK, which skips these rules.

function account() {
  return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
}

// A token outlives its account by up to an hour, so the stored account must still be there.
function isMember() {
  return request.auth != null
    && exists(/databases/$(database)/documents/users/$(request.auth.uid));
}

function isOwner(uid) {
  return request.auth != null && request.auth.uid == uid && isMember();
}

function isStaff() {
  return request.auth != null
    && request.auth.token.get('role', '') == 'staff'
    && account().role == 'staff';
}

function isPro() {
  return isMember() && account().proUntil != null && account().proUntil > request.time.toMillis();
}

match /users/{uid} {
  allow get: if request.auth != null && request.auth.uid == uid;
}

match /profiles/{uid} {
  allow get: if true;
}
