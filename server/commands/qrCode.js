import QRCode from 'qrcode';

const blackOnWhite = (line) => `\x1b[30;107m${line}\x1b[0m`;

/** Lines of block characters for a phone's camera. A terminal gets fixed colours, whatever its theme. */
export const drawQrCode = async (text) => {
  const lines = (await QRCode.toString(text, { type: 'utf8', errorCorrectionLevel: 'low' })).split('\n');
  return process.stdout.isTTY ? lines.map(blackOnWhite) : lines;
};
