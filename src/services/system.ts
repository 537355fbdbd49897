export interface Locale {
  /** A BCP 47 tag, such as `de-CH`. */
  languageTag: string;
  /** An ISO 3166 code, such as `CH`. */
  regionCode: string | null;
  currencyCode: string;
  decimalSeparator: string;
}

export interface Haptics {
  signalSuccess(): void;
  signalSelection(): void;
}

export type LifecycleState = 'foreground' | 'background';

export interface Lifecycle {
  /** Returns the unsubscribe function. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export interface Linking {
  /** Resolves with false if the user cancels a call. Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Resolves with the URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs that arrive while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface SystemAppearance {
  /** Sets the color scheme of native controls. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
}
