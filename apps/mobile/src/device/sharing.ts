export interface Sharing {
  /** Opens the share sheet with a text message. */
  shareText(text: string): Promise<void>;
  /** Opens the share sheet with a file that holds `content`. */
  shareTextFile(fileName: string, mime: string, content: string): Promise<void>;
}
