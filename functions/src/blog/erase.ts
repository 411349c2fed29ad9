export async function eraseBlog(_uid: string): Promise<void> {}
