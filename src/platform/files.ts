export interface ImageUriSource {
  uri: string;
  headers?: Record<string, string>;
}

export type ImageSource = ImageUriSource | ImageUriSource[];

/** Offline copies of server files, keyed by absolute URL. The content of a URL never changes. */
export interface FileCache {
  /**
   * Resolves with a local URI for an `Image` or `PdfView`, after downloading `url` unless it is
   * cached. A network error, a timeout or an HTTP error rejects and caches nothing.
   */
  download(url: string): Promise<string>;
  deleteAllExcept(retainedUrls: readonly string[]): Promise<void>;
  /** The `Image` source for a private image, which is not added to this cache. Can reject. */
  getAuthorizedImageSource(url: string, bearerToken: string): Promise<ImageSource>;
}
