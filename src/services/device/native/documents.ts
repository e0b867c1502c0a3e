import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PDF_MARGIN_PT, PDF_PAGE_SIZE_PT, sanitizeFileName } from '../documentFormat';
import type { Documents } from '../types';

const PRINT_OPTIONS = {
  ...PDF_PAGE_SIZE_PT,
  margins: { top: PDF_MARGIN_PT, right: PDF_MARGIN_PT, bottom: PDF_MARGIN_PT, left: PDF_MARGIN_PT },
  // A percentage. Android's WebView would otherwise apply the system font scale to the page.
  textZoom: 100,
};

// A file must outlive `shareAsync`: on Android the receiving app may read it much later.
function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'documents');
}

function getOutputFile(fileName: string): File {
  const outputDirectory = getOutputDirectory();
  outputDirectory.create({ idempotent: true });
  return new File(outputDirectory, sanitizeFileName(fileName));
}

export const documents: Documents = {
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    // expo-print picks a random name, which the recipient would see.
    const outputFile = getOutputFile(fileName);
    await new File(uri).move(outputFile, { overwrite: true });
    await shareAsync(outputFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareTextFile({ fileName, mimeType, chunks }) {
    const outputFile = getOutputFile(fileName);
    outputFile.create({ overwrite: true });
    for await (const chunk of chunks) outputFile.write(chunk, { append: true });
    await shareAsync(outputFile.uri, { mimeType });
  },

  async readAssetBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    if (!asset.localUri) throw new Error(`Asset ${asset.name} has no localUri after download.`);
    return new File(asset.localUri).base64();
  },

  deleteOutputFiles() {
    const outputDirectory = getOutputDirectory();
    if (outputDirectory.exists) outputDirectory.delete();
  },
};
