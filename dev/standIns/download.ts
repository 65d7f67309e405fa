import type { SharedFile } from '../../src/platform';

export function downloadFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}
