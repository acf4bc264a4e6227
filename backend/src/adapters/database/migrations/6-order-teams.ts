export async function addOrderTeams(): Promise<void> {}
