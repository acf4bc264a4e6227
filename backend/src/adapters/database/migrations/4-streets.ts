export async function addStreets(): Promise<void> {}
