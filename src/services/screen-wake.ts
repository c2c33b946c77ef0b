export interface ScreenWake {
  /** While enabled, the display neither dims nor locks by itself. */
  setKeepAwake(isEnabled: boolean): void;
}
