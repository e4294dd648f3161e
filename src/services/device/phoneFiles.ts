import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './files';

async function readText(file: File): Promise<string> {
  try {
    return await file.text();
  } catch {
    // iOS rejects a file with invalid UTF-8, where Android and this decoder substitute U+FFFD.
    return new TextDecoder().decode(await file.bytes());
  }
}

export const phoneFiles: Files = {
  async pickFile() {
    // There is no type filter, because document providers label CSV and JSON inconsistently.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readText: () => readText(file) };
  },

  async shareFile({ name, mimeType, text }) {
    // The file stays in the cache: on Android the receiver reads it after `shareAsync` resolves.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
