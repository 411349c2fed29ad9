export async function eraseCampaigns(_uid: string): Promise<void> {}
