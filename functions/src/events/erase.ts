export async function eraseEvents(_uid: string): Promise<void> {}
