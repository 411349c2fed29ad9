export async function eraseFiles(_uid: string): Promise<void> {}
