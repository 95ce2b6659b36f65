import type {ComponentType, ReactElement, Ref} from 'react';

import type {Schemas} from '@/shared/api/apiTypes';
import type {Unsubscribe} from '@/shared/lib/Emitter';
import type {PushService} from '@/shared/updates/PushService';
import type {UpdateFeed} from '@/shared/updates/UpdateFeed';

export interface TokenStorage {
  loadSession(): Promise<Schemas['Session'] | null>;
  saveSession(session: Schemas['Session']): Promise<void>;
  clearSession(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StoredFile {
  uri: string;
  byteCount: number;
}

/** Files that Android does not clear. `directory` is relative to the app's own storage. */
export interface FileStorage {
  copyFile(sourceUri: string, directory: string): Promise<StoredFile>;
  /** Resolves also when the file or directory does not exist. */
  deleteFile(uri: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  /** Adds the file to a multipart body as its `file` part. */
  appendFile(formData: FormData, uri: string, mimeType: string): Promise<void>;
}

export interface NetworkMonitor {
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface CameraPermission {
  /** Never shows a dialog. */
  isGranted(): Promise<boolean>;
  /** Shows the system's dialog if Android still allows it, and resolves whether access is granted. */
  requestAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface CameraViewProps {
  isActive: boolean;
  /** Called when the phone has no usable camera, or the camera fails. */
  onError(): void;
}

export interface ScannerViewProps extends CameraViewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a QR code. */
  onScan(text: string): void;
}

export interface PhotoCamera {
  /** Resolves with the photo's file URI. */
  takePhoto(): Promise<string>;
}

export interface PhotoCameraViewProps extends CameraViewProps {
  ref: Ref<PhotoCamera>;
}

export interface PickedVideo {
  uri: string;
  durationSeconds: number;
}

/** Each method resolves with null when the user cancels. */
export interface MediaPicker {
  pickImage(): Promise<string | null>;
  pickVideo(): Promise<PickedVideo | null>;
  recordVideo(maxDurationSeconds: number): Promise<PickedVideo | null>;
}

export interface ImageResizer {
  /** Resolves with the URI of a JPEG that is at most `maxWidth` pixels wide. */
  resizeImage(uri: string, maxWidth: number): Promise<string>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** In the device's time zone, like the confirmed value. */
  value: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface ShimmerProps {
  backgroundColor: string;
  highlightColor: string;
  /** A tree of plain Views, whose leaves are the placeholder shapes. */
  children: ReactElement;
}

export interface Snapshot {
  /** Resolves with a PNG data URI of the view's children. */
  capturePng(): Promise<string>;
}

export interface SnapshotViewProps {
  ref: Ref<Snapshot>;
  children: ReactElement;
}

export interface Printer {
  printHtml(html: string, jobName: string): Promise<void>;
}

/** Each method resolves also when the user closes the share sheet. */
export interface ShareSheet {
  sharePng(dataUri: string, fileName: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Position {
  lat: number;
  lon: number;
}

export interface Locator {
  /** Asks for permission if needed. Resolves with null if it is denied or there is no fix. */
  getPosition(): Promise<Position | null>;
}

export interface BackButton {
  /** Until unsubscribed, the newest `handler` replaces the button's default action. */
  intercept(handler: () => void): Unsubscribe;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

/** What differs between the phone, the browser preview and tests. The entry point hands it in. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  networkMonitor: NetworkMonitor;
  updateFeed: UpdateFeed;
  pushService: PushService;
  cameraPermission: CameraPermission;
  mediaPicker: MediaPicker;
  imageResizer: ImageResizer;
  printer: Printer;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  locator: Locator;
  backButton: BackButton;
  crashReporter: CrashReporter;
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
  /** Fills its parent. */
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
  /** Shows the system's dialog for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Shimmer: ComponentType<ShimmerProps>;
  SnapshotView: ComponentType<SnapshotViewProps>;
}
