import {toPng} from 'html-to-image';
import {useImperativeHandle, useRef, type ReactNode} from 'react';

import type {
  DeviceServices,
  SnapshotViewProps,
} from '@/shared/device/DeviceServices';

export function captureElement(element: HTMLElement | null): Promise<string> {
  if (!element) {
    throw new Error('element is null; the view is not mounted');
  }
  return toPng(element, {pixelRatio: 3});
}

function SnapshotView({ref, children}: SnapshotViewProps): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    capturePng: () => captureElement(elementRef.current),
  }));
  return <div ref={elementRef}>{children}</div>;
}

async function printHtml(html: string): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    hidden: true,
    srcdoc: html,
  });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

async function downloadFile(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();
}

/** Sharing saves a file, because a desktop browser has no share sheet. */
export const browserOutputs = {
  SnapshotView,
  printer: {printHtml},
  shareSheet: {
    sharePng: (dataUri, fileName) => downloadFile(dataUri, `${fileName}.png`),
    shareText: text =>
      downloadFile(
        `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
        'shared.txt',
      ),
  },
  clipboard: {copyText: text => navigator.clipboard.writeText(text)},
} satisfies Partial<DeviceServices>;
