import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { papers } from './papers';
import { outgoingFile } from './sharing';

/** expo-print always asks iOS for two-sided printing, and has no option against it. */
export const PRINTS_TWO_SIDED = Platform.OS === 'ios';

const toPoints = (mm) => Math.round((mm / 25.4) * 72);

// iOS ignores a document's `@page`, and Android would enlarge its text by the phone's font size.
const jobFor = (markup, paper = papers.page) => {
  const margin = toPoints(paper.margin);
  return {
    html: String(markup),
    width: toPoints(paper.width),
    height: toPoints(paper.height),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  };
};

/** Opens the print dialog on a whole document made with the `html` tag, for one of the `papers`. */
export const printHtml = async (markup, paper) => {
  await Print.printAsync(jobFor(markup, paper)).catch((error) => {
    // iOS rejects when its dialog is closed without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
};

/** Shares the document as a PDF named `fileName`, such as 'receipt-9F3A-61C2.pdf'. */
export const sharePdf = async (markup, fileName, paper) => {
  const { uri } = await Print.printToFileAsync(jobFor(markup, paper));
  const named = outgoingFile(fileName);
  await new File(uri).move(named, { overwrite: true });
  await Sharing.shareAsync(named.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: fileName,
  });
};
