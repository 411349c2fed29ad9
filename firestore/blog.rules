// A draft is its author's alone. Staff also see what they removed.
function mayReadPost(post) {
  return post.status == 'published' || isOwner(post.authorId) || (post.status == 'removed' && isStaff());
}

match /posts/{id} {
  allow get: if resource == null || mayReadPost(resource.data);
  allow list: if request.query.limit <= 100 && mayReadPost(resource.data);
}

match /postBodies/{id} {
  allow get: if resource == null || mayReadPost(get(/databases/$(database)/documents/posts/$(id)).data);
}

match /follows/{id} {
  allow list: if isOwner(resource.data.followerId);
}
