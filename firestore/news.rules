match /news/{newsId} {
  allow get: if true;
  allow list: if request.query.limit <= 100;
}

match /newsFeed/head {
  allow get: if true;
}

// The id says whose it is, so that nobody learns whether another member has reacted.
match /reactions/{reactionId} {
  allow get: if isMember() && reactionId == reactionId.split('_')[0] + '_' + request.auth.uid;
}

match /newsSources/{sourceId} {
  allow read: if isStaff();
}
