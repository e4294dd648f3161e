import type { Files } from '../../src/services/device/files';

/** Opens the browser's file chooser. Resolves to null when the user cancels. */
export function chooseFile(acceptedTypes = ''): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: acceptedTypes,
    hidden: true,
  });
  // A detached input can be garbage-collected before it reports the result.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    input.click();
  });
}

export const browserFiles: Files = {
  async pickFile() {
    const file = await chooseFile();
    return file && { name: file.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
