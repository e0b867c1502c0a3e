import type { ComponentType } from 'react';

import type { PushChannel } from './pushChannel';

/** Encrypted key-value storage. Every method can reject, for example after a reinstall. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

type ContactPickResult =
  /** `phoneNumbers` are as saved in the address book: unnormalised, and possibly none. */
  | { status: 'picked'; name: string; phoneNumbers: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface Contacts {
  /** May never settle on some phones, so callers must not disable input while it is pending. */
  pickContact(): Promise<ContactPickResult>;
  openPermissionSettings(): Promise<void>;
}

export interface RootCheck {
  isRooted(): boolean;
}

interface PdfDocument {
  /** Includes the extension. The adapter replaces characters that a file name cannot hold. */
  fileName: string;
  /** A self-contained page. Its `@page` rule must use `PDF_MARGIN_PT`. */
  html: string;
}

interface TextDocument {
  fileName: string;
  mimeType: string;
  /** Appended in order as UTF-8, so the whole text is never in memory. */
  chunks: AsyncIterable<string> | Iterable<string>;
}

export interface Documents {
  sharePdf(document: PdfDocument): Promise<void>;
  shareTextFile(document: TextDocument): Promise<void>;
  /** `assetModule` is the value that importing a bundled file gives. */
  readAssetBase64(assetModule: number | string): Promise<string>;
  /** Removes every file written for sharing, since they hold account data. */
  deleteOutputFiles(): void;
}

export interface TextShare {
  /** Resolves false if the sheet was dismissed. Android cannot tell, and always resolves true. */
  shareText(text: string): Promise<boolean>;
}

export interface CheckoutBrowser {
  /** Resolves when the user is back in the app. Only the server knows the outcome. */
  openCheckout(checkoutUrl: string): Promise<void>;
}

/** All dates are `YYYY-MM-DD`, and both bounds are inclusive. */
export interface DatePickerOptions {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
}

export interface DatePicker {
  /** Resolves null when dismissed. */
  pickDate(options: DatePickerOptions): Promise<string | null>;
  /** Mounted once by the app, on platforms where the picker is a view and not a system dialog. */
  Host?: ComponentType;
}

/** Each method rejects on a device that has no app to handle it. */
export interface Telephony {
  openDialler(phone: string): Promise<void>;
  openSmsDraft(phone: string, text: string): Promise<void>;
  openEmailDraft(address: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
  readText(): Promise<string>;
}

type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export interface BootClock {
  /** Time since boot, including sleep. The user cannot set it. */
  getElapsedMs(): number;
}

/** Everything the app needs from the phone. The entry point supplies it. */
export interface Device {
  /** Names this phone under "Trusted devices". */
  label: string;
  secureStore: SecureStore;
  contacts: Contacts;
  rootCheck: RootCheck;
  bootClock: BootClock;
  documents: Documents;
  textShare: TextShare;
  checkoutBrowser: CheckoutBrowser;
  datePicker: DatePicker;
  telephony: Telephony;
  clipboard: Clipboard;
  haptics: Haptics;
  crashReporter: CrashReporter;
  pushChannel?: PushChannel;
}
