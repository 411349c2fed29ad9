export async function eraseCases(_uid: string): Promise<void> {}
