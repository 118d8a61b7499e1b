import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { outgoingFile } from './sharing';

/** Opens the print dialog on a whole document made with the `html` tag. */
export const printHtml = async (markup) => {
  await Print.printAsync({ html: String(markup) }).catch((error) => {
    // iOS rejects when its dialog is closed without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
};

/**
 * Shares the document as a PDF named `fileName`, such as 'receipt-9F3A-61C2.pdf'. Its pages are US Letter
 * unless `pageSizePt` gives their `width` and `height`.
 */
export const sharePdf = async (markup, fileName, pageSizePt) => {
  const { uri } = await Print.printToFileAsync({ html: String(markup), ...pageSizePt });
  const named = outgoingFile(fileName);
  await new File(uri).move(named, { overwrite: true });
  await Sharing.shareAsync(named.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: fileName,
  });
};
