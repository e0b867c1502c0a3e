import { Asset } from 'expo-asset';
import { createRef } from 'react';
import { sanitizeFileName } from '@/services/device/documentFormat';
import type { Documents } from '@/services/device/types';
import { openSystemSheet } from '../frame/SystemSheet';
import { deviceOutputs } from './outputs';

const PREVIEW_LENGTH = 2000;

function readBlobBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const documents: Documents = {
  async sharePdf({ fileName, html }) {
    const outputFileName = sanitizeFileName(fileName);
    const frameRef = createRef<HTMLIFrameElement>();
    deviceOutputs.push({ kind: 'pdf', fileName: outputFileName, html });
    void openSystemSheet(outputFileName, () => (
      <>
        <div className="sheet-page">
          <iframe
            ref={frameRef}
            title={outputFileName}
            srcDoc={html}
            sandbox="allow-same-origin allow-modals"
          />
        </div>
        <button className="dev-button" onClick={() => frameRef.current?.contentWindow?.print()}>
          Print or save as PDF
        </button>
      </>
    ));
  },

  async shareTextFile({ fileName, mimeType, chunks }) {
    let text = '';
    let preview = '';
    const parts: Blob[] = [];
    // Encoding or slicing the whole text at once would block the page for a large export.
    for await (const chunk of chunks) {
      text += chunk;
      preview += chunk.slice(0, PREVIEW_LENGTH - preview.length);
      parts.push(new Blob([chunk]));
    }

    const outputFileName = sanitizeFileName(fileName);
    const downloadUrl = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    deviceOutputs.push({ kind: 'file', fileName: outputFileName, mimeType, text });
    void openSystemSheet(outputFileName, () => (
      <>
        <pre tabIndex={0}>{preview}</pre>
        <a className="dev-button" href={downloadUrl} download={outputFileName}>
          Download
        </a>
      </>
    )).then(() => URL.revokeObjectURL(downloadUrl));
  },

  async readAssetBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return readBlobBase64(await response.blob());
  },

  deleteOutputFiles() {
    deviceOutputs.length = 0;
  },
};
