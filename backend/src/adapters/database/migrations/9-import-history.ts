export async function addImportHistory(): Promise<void> {}
