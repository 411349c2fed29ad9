export async function eraseServices(_uid: string): Promise<void> {}
