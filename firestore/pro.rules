// purchases, billingAccounts and unverifiedClaims hold the stores' tokens, and no client reads them.
match /plans/{uid} {
  allow get: if isOwner(uid);
}
