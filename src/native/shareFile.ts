import { appendFile, CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile } from '../platform';

/** The file stays in the cache, because a mail app may read it long after the sheet has closed. */
export async function shareFile({ name, mimeType, write }: SharedFile): Promise<void> {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, '', 'utf8');
  await write(text => appendFile(path, text, 'utf8'));
  await Share.open({
    url: `file://${encodeURI(CachesDirectoryPath)}/${encodeURIComponent(name)}`,
    type: mimeType,
    failOnCancel: false,
  });
}
