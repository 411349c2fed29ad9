match /comments/{id} {
  allow get: if resource.data.status == 'visible' || isStaff();
  allow list: if resource.data.status == 'visible' && request.query.limit <= 100;
}
