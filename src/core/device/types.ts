import type { ComponentType } from 'react';

/** All that the app asks of the phone. The entry point hands it to `App`. */
export interface DeviceServices {
  config: DeviceConfig;
  keychain: Keychain;
  pickers: Pickers;
  files: FileStore;
  transfers: Transfers;
  permissions: Permissions;
  push: PushGateway;
  incoming: Incoming;
  exports: Exports;
  /** Asks for the device's biometrics or passcode. */
  unlock: (prompt: string) => Promise<'unlocked' | 'refused' | 'unavailable'>;
  PdfPage: ComponentType<PdfPageProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface DeviceConfig {
  apiUrl: string;
  appVersion: string;
  /** Goes into the audit trail, such as "iPhone 15, iOS 18.2". */
  deviceName: string;
  /** A function, because a phone travels while the app runs. */
  timeZone: () => string;
}

export interface Keychain {
  get: (key: string) => Promise<string | null>;
  set: (key: string, secret: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/**
 * A file in the app's own storage. Every `path` here is relative to that
 * storage, because iOS moves the app's folder on update.
 */
export interface LocalFile {
  path: string;
  name: string;
  size: number;
}

/** Each copies what was picked into `picked/`. Cancelling gives no files. */
export interface Pickers {
  pickFiles: () => Promise<LocalFile[]>;
  pickPhotos: () => Promise<LocalFile[]>;
  takePhoto: () => Promise<LocalFile[]>;
}

export interface StoredFile {
  path: string;
  size: number;
  modifiedAt: number;
}

export interface FileStore {
  /** An address that `<Image>` can show. */
  uriOf: (path: string) => string;
  exists: (path: string) => Promise<boolean>;
  /** The files directly in a folder; none if there is no such folder. */
  list: (folder: string) => Promise<StoredFile[]>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove: (path: string) => Promise<void>;
}

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called with 0 to 1 whenever bytes move. */
  onProgress: (fraction: number) => void;
}

export interface TransferReply {
  status: number;
  /** Empty for a download that succeeded. */
  body: string;
}

/** Both reject only when no reply came. */
export interface Transfers {
  /** Posts each file as a multipart part named `file`. */
  upload: (transfer: Transfer, files: LocalFile[]) => Promise<TransferReply>;
  /** Leaves a file at `path` only if all of it arrived with a 200. */
  download: (transfer: Transfer, path: string) => Promise<TransferReply>;
}

export interface Permissions {
  request: (access: 'camera' | 'photos') => Promise<'granted' | 'denied'>;
  openSettings: () => Promise<void>;
}

/** Ways for a PDF or a text to leave the app. Cancelling is no error. */
export interface Exports {
  sharePdf: (path: string, fileName: string) => Promise<void>;
  /** Lets the user choose a folder, in Files or Downloads. */
  savePdf: (path: string, fileName: string) => Promise<'saved' | 'cancelled'>;
  copyText: (text: string) => void;
}

type Unsubscribe = () => void;

/** What other apps hand to Paraph, including whatever launched it. */
export interface Incoming {
  onLink: (handler: (url: string) => void) => Unsubscribe;
  /** "Open in Paraph". The file is already copied into `picked/`. */
  onFile: (
    handler: (file: LocalFile) => void,
    onUnreadable: () => void,
  ) => Unsubscribe;
}

export interface PushMessage {
  id: string;
  documentId: string;
  text: string;
}

export interface PushGateway {
  register: (token: string) => Promise<void>;
  onMessage: (handler: (message: PushMessage) => void) => Unsubscribe;
  display: (notification: PushMessage) => Promise<void>;
  /** Takes Paraph's notifications off the phone's own list. */
  dismissAll: () => Promise<void>;
  /** A displayed notification was tapped, even if that launched the app. */
  onPress: (handler: (documentId: string) => void) => Unsubscribe;
}

/** Fills a frame of the page's own proportions with a one-page PDF. */
export interface PdfPageProps {
  path: string;
  width: number;
  height: number;
  onLoad: () => void;
  onError: () => void;
}

export interface DatePickerProps {
  visible: boolean;
  date: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}
