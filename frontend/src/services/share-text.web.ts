export async function shareText(title: string, message: string): Promise<void> {
  const href = `data:text/plain;charset=utf-8,${encodeURIComponent(message)}`;
  Object.assign(document.createElement('a'), { href, download: `${title}.txt` }).click();
}
