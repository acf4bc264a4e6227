export async function photoFormPart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
