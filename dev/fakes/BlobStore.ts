/** Where the fake photo store and the fake file cache keep their files. */
export interface BlobStore {
  read(key: string): Promise<Blob | null>;
  write(key: string, blob: Blob): Promise<void>;
  delete(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
  getUri(key: string): Promise<string | null>;
}

export class MemoryBlobStore implements BlobStore {
  private readonly blobs = new Map<string, Blob>();

  read(key: string): Promise<Blob | null> {
    return Promise.resolve(this.blobs.get(key) ?? null);
  }

  write(key: string, blob: Blob): Promise<void> {
    this.blobs.set(key, blob);
    return Promise.resolve();
  }

  delete(key: string): Promise<void> {
    this.blobs.delete(key);
    return Promise.resolve();
  }

  listKeys(): Promise<string[]> {
    return Promise.resolve([...this.blobs.keys()]);
  }

  getUri(key: string): Promise<string | null> {
    return Promise.resolve(this.blobs.has(key) ? `file:///${encodeURIComponent(key)}` : null);
  }
}
