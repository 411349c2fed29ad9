match /serviceRequests/{requestId} {
  allow read: if isStaff() || isOwner(resource.data.userId);
}
