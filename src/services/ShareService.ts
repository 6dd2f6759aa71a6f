export interface SharedFile {
  uri: string;
  mimeType: string;
}

export interface ShareService {
  /** Resolves when the share sheet closes; a dismissal is not an error. */
  shareFile(file: SharedFile): Promise<void>;
}
