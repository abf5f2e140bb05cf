import type * as native from './share';

const FRAME_ID = 'print-frame';
const DOWNLOAD_GRACE = 60_000;

export const shareFile: typeof native.shareFile = async ({ name, mimeType, content }) => {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE);
};

/** expo-print would print the app itself, so the page goes in a frame that may run no script. */
export const printPage: typeof native.printPage = ({ name, html }) =>
  new Promise((resolve) => {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      title: name,
      srcdoc: html,
    });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.onload = () => {
      // The browser names the PDF after the top document.
      const { title } = document;
      document.title = name;
      frame.contentWindow?.print();
      document.title = title;
      resolve();
    };
    document.body.append(frame);
  });

export const sharePdf: typeof native.sharePdf = printPage;
