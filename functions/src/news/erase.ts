export async function eraseNews(_uid: string): Promise<void> {}
