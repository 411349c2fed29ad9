function threadStatus(collection, id) {
  return get(/databases/$(database)/documents/$(collection)/$(id)).data.status;
}

// A query must name one public thread, so nobody can ask for all that a person has said.
function isShownComment(comment) {
  return comment.status == 'visible' && (
    (comment.targetType == 'news' && comment.targetId.size() > 0)
    || (comment.targetType == 'post' && threadStatus('posts', comment.targetId) == 'published')
    || (comment.targetType == 'campaign'
      && threadStatus('campaigns', comment.targetId) in ['active', 'closed', 'achieved']));
}

match /comments/{id} {
  allow get: if isStaff();
  allow list: if request.query.limit <= 100 && isShownComment(resource.data);
}
