export async function eraseComments(_uid: string): Promise<void> {}
