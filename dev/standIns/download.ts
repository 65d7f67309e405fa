import type { SharedFile } from '../../src/platform';

export async function downloadFile({ name, mimeType, write }: SharedFile): Promise<void> {
  const parts: string[] = [];
  await write(text => void parts.push(text));
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
