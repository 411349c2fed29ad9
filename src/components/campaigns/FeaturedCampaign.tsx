export function FeaturedCampaign() {
  return null;
}
