function isPublicCampaign(campaign) {
  return campaign.status in ['active', 'closed', 'achieved'];
}

function mayPreviewCampaign(id) {
  return isStaff()
    || isOwner(get(/databases/$(database)/documents/campaignOwners/$(id)).data.ownerId);
}

match /campaigns/{id} {
  allow get: if isPublicCampaign(resource.data) || mayPreviewCampaign(id);
  allow list: if request.query.limit <= 100 && (isPublicCampaign(resource.data) || isStaff());

  match /updates/{day} {
    allow read: if isPublicCampaign(get(/databases/$(database)/documents/campaigns/$(id)).data)
      || mayPreviewCampaign(id);
  }
}

match /campaignOwners/{id} {
  allow read: if isOwner(resource.data.ownerId);
}

match /signatures/{id} {
  allow read: if isOwner(resource.data.userId);
}
