import type { SharedFile } from '../../src/platform';

export async function downloadFile({ name, mimeType, write }: SharedFile): Promise<void> {
  // Blobs are stored outside the JavaScript heap, as the phone's cache file is.
  const parts: Blob[] = [];
  await write(text => void parts.push(new Blob([text])));
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
