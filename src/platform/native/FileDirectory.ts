import BlobUtil from 'react-native-blob-util';

const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 1000;

/** On Android the library has no read timeout for files, so a timer cancels a stalled download. */
async function downloadToPath(url: string, path: string): Promise<void> {
  const request = BlobUtil.config({ path, overwrite: true }).fetch('GET', url);
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => void request.cancel(), DOWNLOAD_IDLE_TIMEOUT_MS);
  let timer = startTimer();
  try {
    const response = await request.progress({ interval: PROGRESS_INTERVAL_MS }, () => {
      clearTimeout(timer);
      timer = startTimer();
    });
    const { status } = response.info();
    if (status !== 200) {
      throw new Error(`GET ${url} answered with status ${status}.`);
    }
  } finally {
    clearTimeout(timer);
  }
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

/** A subdirectory of the app's documents, which the system does not purge. */
export class FileDirectory {
  private readonly path: string;

  constructor(name: string) {
    this.path = `${BlobUtil.fs.dirs.DocumentDir}/${name}`;
  }

  async getUri(fileName: string): Promise<string | null> {
    return (await BlobUtil.fs.exists(`${this.path}/${fileName}`)) ? this.formatUri(fileName) : null;
  }

  async listFileNames(): Promise<string[]> {
    return (await BlobUtil.fs.exists(this.path)) ? BlobUtil.fs.ls(this.path) : [];
  }

  /** Moves the file at `sourcePath` into the directory. */
  async importFile(sourcePath: string, fileName: string): Promise<void> {
    // mkdir rejects when the directory exists, and a concurrent call can create it at any time.
    await BlobUtil.fs.mkdir(this.path).catch(async (error: unknown) => {
      if (!(await BlobUtil.fs.exists(this.path))) {
        throw error;
      }
    });
    await BlobUtil.fs.mv(sourcePath, `${this.path}/${fileName}`);
  }

  /** Resolves with the URI of the file, which appears only when it is complete. */
  async downloadFile(url: string, fileName: string): Promise<string> {
    const temporaryPath = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
    try {
      await downloadToPath(url, temporaryPath);
      await this.importFile(temporaryPath, fileName);
      return this.formatUri(fileName);
    } finally {
      await deleteIfPresent(temporaryPath);
    }
  }

  deleteFile(fileName: string): Promise<void> {
    return deleteIfPresent(`${this.path}/${fileName}`);
  }

  private formatUri(fileName: string): string {
    return encodeURI(`file://${this.path}/${fileName}`);
  }
}
