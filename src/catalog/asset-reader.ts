/** Reads the files that ship with the app. */
export interface AssetReader {
  /**
   * `path` is under assets/, such as 'stars/bright.bin'. With no range the whole file is read.
   * A range that passes the end of the file gives fewer bytes.
   */
  read(path: string, offset?: number, length?: number): Promise<Uint8Array>;
}
