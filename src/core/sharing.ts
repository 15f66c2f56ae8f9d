export interface CsvFile {
  fileName: string;
  content: string;
}

/** The share methods also resolve on dismissal: neither platform reports the outcome reliably. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareCsv(file: CsvFile): Promise<void>;
  deleteExportedFiles(): Promise<void>;
}
