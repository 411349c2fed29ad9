export function MyCampaignsSection() {
  return null;
}
