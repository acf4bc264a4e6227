export async function addCoverage(): Promise<void> {}
