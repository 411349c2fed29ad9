export async function eraseMigration(_uid: string): Promise<void> {}
