export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Each call rejects when the device refuses. Neither can tell whether the user cancelled. */
export interface Sharing {
  /** What `offer` does, for a button's label. */
  verb: string;
  /** Makes all the files ready, then hands over as many as the platform can at once. */
  exportFiles(files: readonly [TextFile, ...TextFile[]]): Promise<void>;
  offer(file: TextFile): Promise<void>;
}
