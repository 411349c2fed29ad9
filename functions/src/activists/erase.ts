export async function eraseActivists(_uid: string): Promise<void> {}
