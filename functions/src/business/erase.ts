export async function eraseBusiness(_uid: string): Promise<void> {}
