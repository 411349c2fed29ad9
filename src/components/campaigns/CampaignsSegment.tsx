export function CampaignsSegment() {
  return null;
}
