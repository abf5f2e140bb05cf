const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;
/** The commands that a receipt may hold, each with its count of parameters. Opening the drawer is not one. */
const commands: Record<string, number> = {
  [`${ESC}@`]: 0,
  [`${FS}.`]: 0,
  [`${ESC}M`]: 1,
  [`${ESC}E`]: 1,
  [`${ESC}a`]: 1,
  [`${ESC}t`]: 1,
  [`${GS}!`]: 1,
  [`${GS}V`]: 1,
};
const QR_COMMAND = '\x1d(k';
const QR_DATA = '1P0';
/** The start of code page 437's upper half. */
const ACCENTS = 'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑ';

/** What a printer would put on paper, line by line. Throws on any other command. */
export function readPaper(bytes: ArrayLike<number>): {
  lines: string[];
  cuts: number;
  codePages: number[];
  qrCodes: string[];
} {
  const qrCodes: string[] = [];
  let text = '';
  let cuts = 0;
  const codePages = new Set<number>();
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at] ?? 0;
    if (byte >= 0x80) text += ACCENTS[byte - 0x80] ?? '\ufffd';
    else if (byte >= 0x20 || byte === 0x0a) text += String.fromCharCode(byte);
    else if (String.fromCharCode(byte, bytes[at + 1] ?? 0, bytes[at + 2] ?? 0) === QR_COMMAND) {
      const length = (bytes[at + 3] ?? 0) + 256 * (bytes[at + 4] ?? 0);
      const body = String.fromCharCode(...Array.from(bytes).slice(at + 5, at + 5 + length));
      if (body.startsWith(QR_DATA)) qrCodes.push(body.slice(QR_DATA.length));
      at += 4 + length;
    } else if (byte !== 0x0d) {
      const command = `${byte}${String.fromCharCode(bytes[at + 1] ?? 0)}`;
      const parameters = commands[command];
      if (parameters === undefined) throw new Error(`Unexpected command at byte ${at}.`);
      if (command === `${GS}V`) cuts += 1;
      if (command === `${ESC}t`) codePages.add(bytes[at + 2] ?? 0);
      at += 1 + parameters;
    }
  }
  return {
    lines: text
      .trimEnd()
      .split('\n')
      .map((line) => line.trimEnd()),
    cuts,
    qrCodes,
    codePages: [...codePages],
  };
}
