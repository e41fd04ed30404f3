export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Offline copies of server files, keyed by absolute URL. The content of a URL never changes. */
export interface FileCache {
  /** The local URI for an `Image` or `PdfView`, or null when `url` is not cached. */
  getCachedUri(url: string): Promise<string | null>;
  /**
   * Resolves with the local URI, after downloading `url` unless it is cached. A network error, a
   * timeout or an HTTP error rejects and caches nothing.
   */
  download(url: string): Promise<string>;
  deleteAllExcept(retainedUrls: readonly string[]): Promise<void>;
  /** The `Image` source for a private image, which is not added to this cache. Can reject. */
  getAuthorizedImageSource(url: string, bearerToken: string): Promise<ImageSource>;
}
