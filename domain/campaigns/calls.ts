export type CampaignsReason = never;

export const campaignsCalls = {};
