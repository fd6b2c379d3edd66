import { getDocumentAsync } from 'expo-document-picker';
import type { Source } from '@/books/bytes';
import { sourceOfBlob } from './blob';
import type { Outgoing, ReadyFile } from './files';

export const USUAL_WAY: keyof ReadyFile = 'save';
const DOWNLOAD_MS = 60_000;

export async function pickFiles(multiple: boolean): Promise<Source[]> {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple, base64: false });
  return (assets ?? []).flatMap(({ file }) => (file ? sourceOfBlob(file) : []));
}

export async function prepareFile({ name, mimeType, chunks }: Outgoing): Promise<ReadyFile> {
  // A Blob is held by the browser, on disk if it is large, and not by the page.
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
  const file = new File(parts, name, { type: mimeType });

  async function save(): Promise<string> {
    const link = Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(file),
      download: name,
    });
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
    return name;
  }
  return {
    save,
    async share() {
      if (!navigator.canShare?.({ files: [file] })) return void (await save());
      await navigator
        .share({ files: [file] })
        .catch((error: DOMException) => (error.name === 'AbortError' ? undefined : save()));
    },
  };
}

export async function forgetFiles(): Promise<void> {
  return undefined;
}
