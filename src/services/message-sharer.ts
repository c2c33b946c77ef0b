export interface MessageSharer {
  /** Opens the system share sheet with plain text. Android does not report whether it was sent. */
  shareMessage(message: string): Promise<void>;
}
