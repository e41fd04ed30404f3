import { createBearerHeaders } from '../../src/api/client';
import type { FileCache, ImageUriSource } from '../../src/platform/files';
import type { Platform } from '../../src/platform/Platform';
import { MemoryBlobStore, type BlobStore } from './BlobStore';

export class FakeFileCache implements FileCache {
  constructor(
    private readonly fetch: Platform['fetch'],
    private readonly blobStore: BlobStore = new MemoryBlobStore(),
  ) {}

  getCachedUri(url: string): Promise<string | null> {
    return this.blobStore.getUri(url);
  }

  async download(url: string): Promise<string> {
    if ((await this.getCachedUri(url)) === null) {
      await this.blobStore.write(url, await this.fetchBlob(url));
    }
    const uri = await this.getCachedUri(url);
    if (uri === null) {
      throw new Error(`${url} was deleted from the cache during its download.`);
    }
    return uri;
  }

  async deleteAllExcept(retainedUrls: readonly string[]): Promise<void> {
    const cachedUrls = await this.blobStore.listKeys();
    const obsoleteUrls = cachedUrls.filter(url => !retainedUrls.includes(url));
    await Promise.all(obsoleteUrls.map(url => this.blobStore.delete(url)));
  }

  getAuthorizedImageSource(url: string, bearerToken: string): Promise<ImageUriSource> {
    return Promise.resolve({ uri: url, headers: createBearerHeaders(bearerToken) });
  }

  protected async fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
    const response = await this.fetch(new Request(url, { headers }));
    if (!response.ok) {
      throw new Error(`GET ${url} answered with status ${response.status}.`);
    }
    return response.blob();
  }
}
