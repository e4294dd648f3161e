export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. Nothing is read into memory before this call. */
  readText(): Promise<string>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
}
