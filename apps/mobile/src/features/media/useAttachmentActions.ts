import { useEffect, useRef, useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../sync/hooks';
import { useToast } from '../../ui/Toast';
import type { AnyAttachment } from './attachment';
import { downloadAttachment } from './attachmentSource';
import { useSettingsPrompt } from './useSettingsPrompt';

/** Opens, shares or saves an attachment after downloading it. Unmounting, or another attachment, cancels the download. */
export function useAttachmentActions(attachment: AnyAttachment) {
  const { downloads } = useDevice();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const promptForSettings = useSettingsPrompt();
  const [downloadedFraction, setDownloadedFraction] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), [attachment.id]);

  async function download(): Promise<string | undefined> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setDownloadedFraction(0);
    try {
      const onProgress = (receivedBytes: number) => setDownloadedFraction(receivedBytes / attachment.bytes);
      const uri = await dispatch(downloadAttachment(attachment, { signal: controller.signal, onProgress }));
      return controller.signal.aborted ? undefined : uri;
    } catch {
      if (!controller.signal.aborted) showToast("Couldn't download this. Check your connection and try again.");
    } finally {
      controllerRef.current = undefined;
      setDownloadedFraction(undefined);
    }
  }

  async function runWithFile(failureText: string, action: (uri: string) => Promise<void>): Promise<void> {
    const uri = controllerRef.current ? undefined : await download();
    if (uri) await action(uri).catch(() => showToast(failureText));
  }

  async function saveToLibrary(uri: string): Promise<void> {
    if (await downloads.saveToLibrary(uri)) showToast('Saved to your photos');
    else await promptForSettings('library');
  }

  return {
    /** Undefined unless a download is in progress. */
    downloadedFraction,
    cancelDownload: () => controllerRef.current?.abort(),
    openAttachment: () =>
      void runWithFile("This file couldn't be opened.", (uri) => downloads.openFile(uri, attachment.mime)),
    shareAttachment: () =>
      void runWithFile("This couldn't be shared.", (uri) => downloads.shareFile(uri, attachment.mime)),
    saveAttachment: () =>
      void runWithFile("This couldn't be saved. Check that the phone has free space.", saveToLibrary),
  };
}
