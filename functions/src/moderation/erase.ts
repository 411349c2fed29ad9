export async function eraseModeration(_uid: string): Promise<void> {}
