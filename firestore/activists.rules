match /activists/{activistId} {
  allow get: if true;
  allow list: if request.query.limit <= 100;
}

match /activistBases/{activistId} {
  allow get: if isStaff();
}
