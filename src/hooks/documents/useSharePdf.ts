import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import { type DocumentContent, renderDocument } from '@/services/documents/documentLayout';
import { textFontAssets } from '@/theme/fonts';
import { fontFamilies } from '@/theme/typography';
import { useDevice } from '../useDevice';

/** The returned function opens the share sheet. On failure it shows a toast and resolves false. */
export function useSharePdf() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { documents, crashReporter } = useDevice();
  const { showToast } = useToast();

  return async function sharePdf(content: DocumentContent): Promise<boolean> {
    try {
      const [regular, semiBold] = await Promise.all([
        documents.readAssetBase64(textFontAssets[fontFamilies.regular]),
        documents.readAssetBase64(textFontAssets[fontFamilies.semiBold]),
      ]);
      const html = renderDocument(content, { language, fonts: { regular, semiBold } });
      await documents.sharePdf({ fileName: content.fileName, html });
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('receipts.shareFailed'), isError: true });
      return false;
    }
  };
}
