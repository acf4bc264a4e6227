/** React Native's FormData streams a file from its URI, where the DOM's types expect a Blob. */
export function photoFormPart(uri: string): Promise<Blob> {
  return Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
}
