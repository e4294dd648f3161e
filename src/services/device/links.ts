export interface Links {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
