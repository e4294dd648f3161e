import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';

import { toScannedCode } from '../../dev/standIns/toScannedCode';
import type { LocalDate } from '../../src/domain/dates';
import type { CameraAccess, ScannedCode, ScannerViewProps } from '../../src/services/device/camera';
import type { DatePickerProps } from '../../src/services/device/datePicker';
import type { PickedFile, SharedFile } from '../../src/services/device/files';
import type { PhotoResult, PhotoSource } from '../../src/services/device/photos';
import type { SecureStore } from '../../src/services/device/secureStore';
import { TODAY } from './builders';

/** Constant until a test sets or advances it. A string without an offset is local time. */
export function createTestClock(initialNow: string | Date = `${TODAY}T08:30`) {
  let nowMs = new Date(initialNow).getTime();
  return {
    getNow: () => new Date(nowMs),
    setNow(now: string | Date) {
      nowMs = new Date(now).getTime();
    },
    advanceMs(durationMs: number) {
      nowMs += durationMs;
    },
    advanceDays(dayCount: number) {
      nowMs += dayCount * millisecondsInDay;
    },
  };
}

export function createMemorySecureStore(): SecureStore & { items: Map<string, string> } {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

/** A component that renders nothing and exposes the props of its mounted instance. */
function createSpyComponent<Props extends object>(name: string) {
  const mountedProps = new Set<Props>();

  function Component(props: Props) {
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    return null;
  }

  const findProps = () => [...mountedProps].at(-1) ?? null;

  function getProps(): Props {
    const props = findProps();
    if (!props) throw new Error(`${name} is not mounted`);
    return props;
  }

  return { Component, findProps, getProps };
}

export function createTestCamera() {
  const { Component, findProps, getProps } = createSpyComponent<ScannerViewProps>('ScannerView');
  let currentAccess: CameraAccess = 'granted';
  return {
    ScannerView: Component,
    requestAccess: async () => currentAccess,
    hasTorch: () => true,
    findProps,
    setAccess(access: CameraAccess) {
      currentAccess = access;
    },
    /** Like a real camera, it emits nothing while `isActive` is false. */
    emitCode(code: ScannedCode | string, frameCount = 1) {
      const { isActive, onCodeScanned } = getProps();
      if (!isActive) return;
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        onCodeScanned(typeof code === 'string' ? toScannedCode(code) : code);
      }
    },
    emitError: (error: Error) => getProps().onError(error),
  };
}

export function createTestDatePicker() {
  const { Component, findProps, getProps } = createSpyComponent<DatePickerProps>('DatePicker');
  return Object.assign(Component, {
    findProps,
    pickDate(date: LocalDate) {
      const { minDate = date, maxDate = date, onPick } = getProps();
      if (date < minDate || date > maxDate) {
        throw new RangeError(`date ${date} is outside minDate ${minDate} and maxDate ${maxDate}`);
      }
      onPick(date);
    },
    cancel: () => getProps().onCancel(),
  });
}

/** With an empty queue, `pickFile` behaves as if the user cancelled. */
export function createTestFiles() {
  const queuedFiles: PickedFile[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    pickFile: async () => queuedFiles.shift() ?? null,
    shareFile: async (file: SharedFile) => void sharedFiles.push(file),
    queueFile(name: string, text: string, sizeBytes = Buffer.byteLength(text)) {
      queuedFiles.push({ name, sizeBytes, readText: async () => text });
    },
  };
}

/** With an empty queue, `pickPhoto` behaves as if the user cancelled. */
export function createTestPhotos() {
  const queuedResults: PhotoResult[] = [];
  const requests: { source: PhotoSource; maxSidePx: number }[] = [];
  return {
    requests,
    async pickPhoto(source: PhotoSource, maxSidePx: number): Promise<PhotoResult> {
      requests.push({ source, maxSidePx });
      return queuedResults.shift() ?? { status: 'cancelled' };
    },
    queueResult: (result: PhotoResult) => void queuedResults.push(result),
  };
}

export function createTestAppearance() {
  const appearance = {
    colorScheme: 'system',
    setColorScheme: (colorScheme: string) => void (appearance.colorScheme = colorScheme),
  };
  return appearance;
}

export function createTestHaptics() {
  const haptics = {
    impactCount: 0,
    playLightImpact: () => void haptics.impactCount++,
  };
  return haptics;
}

export function createTestLinks() {
  const openedUrls: string[] = [];
  const links = {
    openedUrls,
    systemSettingsOpenCount: 0,
    openUrl: async (url: string) => void openedUrls.push(url),
    openSystemSettings: async () => void links.systemSettingsOpenCount++,
  };
  return links;
}
