export async function eraseInbox(_uid: string): Promise<void> {}
