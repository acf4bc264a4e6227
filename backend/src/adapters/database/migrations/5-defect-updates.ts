export async function addDefectUpdates(): Promise<void> {}
