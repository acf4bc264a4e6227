export async function addJobsAndAssets(): Promise<void> {}
