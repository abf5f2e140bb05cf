import { PAGE_MARGINS } from '@point-sale/till/exports/html';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

export interface HtmlPage {
  /** The file's name, without `.pdf`. */
  name: string;
  html: string;
  /** In points. A4 portrait unless given; the page's own `@page` rule should agree. */
  size?: { width: number; height: number };
  /** It has no page margins, as a receipt has none. */
  edgeToEdge?: boolean;
}

const A4 = { width: 595, height: 842 };

/** iOS takes the margins from here, and not from the page's `@page` rule. */
const printOptions = ({ html, size = A4, edgeToEdge }: HtmlPage) => ({
  html,
  ...size,
  ...(!edgeToEdge && { margins: PAGE_MARGINS }),
});

function emptyCacheFile(name: string): File {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, '-'));
  if (file.exists) file.delete();
  return file;
}

/** Opens the system's share sheet. In a browser it is a download. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = emptyCacheFile(name);
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** In a browser it is the print dialog, which saves a PDF. */
export async function sharePdf(page: HtmlPage): Promise<void> {
  const { uri } = await printToFileAsync(printOptions(page));
  await shareFile({
    name: `${page.name}.pdf`,
    mimeType: 'application/pdf',
    content: await new File(uri).bytes(),
  });
}

/** The system's print dialog, for wireless printers. */
export const printPage = (page: HtmlPage): Promise<void> =>
  printAsync(printOptions(page)).catch((error: { code?: string }) => {
    // This is how iOS says that the dialog was cancelled.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
