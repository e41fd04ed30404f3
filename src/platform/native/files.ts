import { createBearerHeaders } from '../../api/client';
import type { FileCache } from '../files';
import type { FileDirectory } from './FileDirectory';

/** The extension is arbitrary: the iOS image loader assumes PNG for a path that has none. */
function getFileName(url: string): string {
  return `${url.replace(/[^A-Za-z0-9-]/g, character => `_${character.charCodeAt(0)}_`)}.bin`;
}

export function createFileCache(directory: FileDirectory): FileCache {
  const runningDownloads = new Map<string, Promise<string>>();

  async function downloadIfMissing(url: string): Promise<string> {
    const fileName = getFileName(url);
    return (await directory.getUri(fileName)) ?? directory.downloadFile(url, fileName);
  }

  return {
    download(url) {
      const download =
        runningDownloads.get(url) ??
        downloadIfMissing(url).finally(() => runningDownloads.delete(url));
      runningDownloads.set(url, download);
      return download;
    },

    async deleteAllExcept(retainedUrls) {
      const retainedNames = new Set(retainedUrls.map(getFileName));
      const obsoleteNames = (await directory.listFileNames()).filter(
        name => !retainedNames.has(name),
      );
      await Promise.all(obsoleteNames.map(name => directory.deleteFile(name)));
    },

    // On Android, `Image` sends the headers only when its source is an array.
    getAuthorizedImageSource: (url, bearerToken) =>
      Promise.resolve([{ uri: url, headers: createBearerHeaders(bearerToken) }]),
  };
}
