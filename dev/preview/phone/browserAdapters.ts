import type { ImageUriSource } from '../../../src/platform/files';
import type { KeyValueStorage } from '../../../src/platform/storage';
import type { BlobStore } from '../../fakes/BlobStore';
import { FakeFileCache } from '../../fakes/FakeFileCache';

export class BrowserKeyValueStorage implements KeyValueStorage {
  constructor(private readonly keyPrefix: string) {}

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(localStorage.getItem(this.keyPrefix + key));
  }

  setItem(key: string, value: string): Promise<void> {
    return new Promise(resolve => resolve(localStorage.setItem(this.keyPrefix + key, value)));
  }

  removeItem(key: string): Promise<void> {
    return Promise.resolve(localStorage.removeItem(this.keyPrefix + key));
  }
}

function getCacheUrl(key: string): string {
  return `/${encodeURIComponent(key)}`;
}

/** Keeps files in the Cache API, so that they survive a reload. */
export class BrowserBlobStore implements BlobStore {
  private readonly objectUrls = new Map<string, string>();

  constructor(private readonly cacheName: string) {}

  async read(key: string): Promise<Blob | null> {
    const response = await caches.match(getCacheUrl(key), { cacheName: this.cacheName });
    return response?.blob() ?? null;
  }

  async write(key: string, blob: Blob): Promise<void> {
    const cache = await caches.open(this.cacheName);
    await cache.put(getCacheUrl(key), new Response(blob));
  }

  async delete(key: string): Promise<void> {
    this.objectUrls.delete(key);
    const cache = await caches.open(this.cacheName);
    await cache.delete(getCacheUrl(key));
  }

  async listKeys(): Promise<string[]> {
    const cache = await caches.open(this.cacheName);
    const requests = await cache.keys();
    return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
  }

  async getUri(key: string): Promise<string | null> {
    const blob = await this.read(key);
    if (blob !== null && !this.objectUrls.has(key)) {
      this.objectUrls.set(key, URL.createObjectURL(blob));
    }
    return this.objectUrls.get(key) ?? null;
  }
}

export class BrowserFileCache extends FakeFileCache {
  /** A browser image cannot send headers. */
  override async getAuthorizedImageSource(
    url: string,
    bearerToken: string,
  ): Promise<ImageUriSource> {
    const { headers } = await super.getAuthorizedImageSource(url, bearerToken);
    return { uri: URL.createObjectURL(await this.fetchBlob(url, headers)) };
  }
}
