export interface DeviceCapabilities {
  /** The BCP 47 tag of the device's language. */
  getLocale(): string;
  getAppVersion(): string;
  getTotalMemoryBytes(): Promise<number>;
}
