import {useMutation} from '@tanstack/react-query';
import {useRef, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';

import {useDevice} from '@/shared/device/DeviceContext';
import type {Snapshot} from '@/shared/device/DeviceServices';
import {useToast} from '@/shared/ui/useToast';

interface LabelActions {
  /** For the ParcelLabel on the screen. Print and share both send a picture of it. */
  labelRef: RefObject<Snapshot | null>;
  printLabel(): void;
  shareLabel(): void;
  copyTrackingCode(): void;
}

export function useLabelActions(trackingCode: string): LabelActions {
  const {t} = useTranslation();
  const {printer, shareSheet, clipboard} = useDevice();
  const showToast = useToast();
  const labelRef = useRef<Snapshot>(null);

  const output = useMutation({
    async mutationFn(sendPng: (dataUri: string) => Promise<void>) {
      if (!labelRef.current) {
        throw new Error('labelRef is not attached to a ParcelLabel');
      }
      await sendPng(await labelRef.current.capturePng());
    },
    onError: () =>
      showToast({title: t('parcel.label.failed'), icon: 'alert-circle'}),
  });

  return {
    labelRef,
    printLabel: () =>
      output.mutate(png =>
        printer.printHtml(buildLabelPage(png), trackingCode),
      ),
    shareLabel: () =>
      output.mutate(png => shareSheet.sharePng(png, trackingCode)),
    copyTrackingCode() {
      clipboard.copyText(trackingCode);
      showToast({title: t('parcel.trackingCode.copied')});
    },
  };
}

/** A 58 mm roll prints 48 mm wide. */
function buildLabelPage(pngDataUri: string): string {
  return `<!doctype html>
<style>
  @page { size: 58mm 140mm; margin: 5mm }
  body { margin: 0 }
  img { display: block; width: 48mm; max-height: 130mm; object-fit: contain }
</style>
<img src="${pngDataUri}">`;
}
