/** Hands content to other apps. A `name` is that of a file in the `FileStorage`. */
export interface Sharing {
  /** Opens the share sheet. The recipient sees `name`. */
  shareFile(name: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens the system's viewer, which needs no connection. */
  openPdf(name: string): Promise<void>;
}
