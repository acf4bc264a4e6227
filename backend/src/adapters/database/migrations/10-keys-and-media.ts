export async function addKeysAndMedia(): Promise<void> {}
