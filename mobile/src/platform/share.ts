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
}

const A4 = { width: 595, height: 842 };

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
export async function sharePdf({ name, html, size = A4 }: HtmlPage): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...size });
  await shareFile({ name: `${name}.pdf`, mimeType: 'application/pdf', content: await new File(uri).bytes() });
}

/** The system's print dialog, for wireless printers. */
export const printPage = ({ html, size = A4 }: HtmlPage): Promise<void> => printAsync({ html, ...size });
