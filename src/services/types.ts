import type { Coordinates, Position, TravelMode } from '@porchplate/contract';
import type { ComponentType } from 'react';
import type { MapViewProps } from './mapTypes';

export type Unsubscribe = () => void;

export interface BuildConfig {
  /** Without a trailing slash. */
  serverUrl: string;
  termsUrl: string;
  privacyUrl: string;
  supportUrl: string;
  appVersion: string;
}

export interface Clock {
  now(): Date;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Unencrypted storage that an uninstall erases. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PermissionName = 'location' | 'camera' | 'notifications';

/** "requestable": a request may show the system prompt. "blocked": only the device's settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Never prompts. The caller requests the location permission first. */
export interface Geolocation {
  /** Rejects when no position arrives in time. */
  getCurrentPosition(): Promise<Position>;
  watchPosition(onPosition: (position: Position) => void, onError: () => void): Unsubscribe;
}

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A local address for previews. */
  uri: string;
  /** A multipart body with the photo in the part "file". */
  createFormData(): FormData;
}

export interface PhotoPicker {
  /** Resolves to null when the user cancels, and rejects when the source fails. The caller requests the camera permission first. */
  pickPhoto(source: PhotoSource): Promise<PickedPhoto | null>;
}

export interface Network {
  /** Calls the listener with the current state and then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(frame: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(frame: string): void;
  close(): void;
}

export interface SocketFactory {
  /** Opens a WebSocket with the token as its bearer header. */
  open(url: string, token: string, listeners: SocketListeners): Socket;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  trigger(kind: HapticKind): void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  /** Hands off to the device's map app. Rejects when the device has none. */
  openDirections(destination: Coordinates, mode: TravelMode): Promise<void>;
  /** Opens the share sheet. Resolves also when the user dismisses it. */
  shareLink(message: string, url: string): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  /** ISO 4217 code of the device's region. */
  getCurrency(): string;
}

/** The picker opens when it mounts and calls exactly one of its callbacks. Later props do not change it. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  /** The IANA zone in which the picker shows and edits the value. */
  timeZone: string;
  minimumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Every device capability that the app uses. The entry point hands an implementation to App. */
export interface Services {
  config: BuildConfig;
  clock: Clock;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  permissions: Permissions;
  geolocation: Geolocation;
  photoPicker: PhotoPicker;
  network: Network;
  sockets: SocketFactory;
  haptics: Haptics;
  links: Links;
  locale: DeviceLocale;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
