export async function eraseAssistants(_uid: string): Promise<void> {}
