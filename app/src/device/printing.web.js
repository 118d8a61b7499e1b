const FRAME_ID = 'print-frame';

export const PRINTS_TWO_SIDED = false;

// expo-print's web side ignores the document and prints the app's own page.
export const printHtml = async (markup) => {
  // The last frame is removed only now: some browsers return from print() while their dialog is open.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    srcdoc: String(markup),
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
};

// A browser makes its PDFs in the print dialog.
export const sharePdf = printHtml;
