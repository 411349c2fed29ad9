export async function erasePro(_uid: string): Promise<void> {}
