const LEFT_ODD = '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
const RIGHT = LEFT_ODD.map((bars) => bars.replace(/./g, (bar) => (bar === '1' ? '0' : '1')));
const LEFT_EVEN = RIGHT.map((bars) => [...bars].reverse().join(''));
/** An EAN-13's first digit has no bars: it chooses each left-hand digit's parity. */
const PARITIES = 'OOOOOO OOEOEE OOEEOE OOEEEO OEOOEE OEEOOE OEEEOO OEOEOE OEOEEO OEEOEO'.split(' ');
const [WIDTH, HEIGHT, MODULE] = [640, 480, 4];

function ean13Bars(code) {
  const [first, ...digits] = [...code].map(Number);
  const left = digits
    .slice(0, 6)
    .map((digit, place) => (PARITIES[first][place] === 'O' ? LEFT_ODD : LEFT_EVEN)[digit]);
  const right = digits.slice(6).map((digit) => RIGHT[digit]);
  return ['101', ...left, '01010', ...right, '101'].join('');
}

/** One frame of Y4M video showing the barcode, for Chromium's `--use-file-for-fake-video-capture`. */
export function barcodeVideo(code) {
  const bars = ean13Bars(code);
  const margin = (WIDTH - bars.length * MODULE) / 2;
  const light = Buffer.alloc(WIDTH * HEIGHT, 235).map((white, pixel) => {
    const [x, y] = [pixel % WIDTH, Math.floor(pixel / WIDTH)];
    return Math.abs(y - HEIGHT / 2) < 70 && bars[Math.floor((x - margin) / MODULE)] === '1' ? 16 : white;
  });
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), light, noColour]);
}
