import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const SCALE = 4;

/** What a camera reads from the QR codes drawn in a command's output. */
export const scanOutput = async (output) => {
  const lines = output.match(/^[ ▀▄█]{21,}$/gm) ?? [];
  if (lines.length === 0) return [];
  const enlarged = (item) => Array(SCALE).fill(item);
  const toPixels = (line, darkBlocks) =>
    [...line].flatMap((block) =>
      enlarged(darkBlocks.includes(block) ? [0, 0, 0, 255] : [255, 255, 255, 255]),
    );
  const rows = lines.flatMap((line) => [toPixels(line, '▀█'), toPixels(line, '▄█')]).flatMap(enlarged);
  const wasmBinary = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
  prepareZXingModule({ overrides: { wasmBinary } });
  const picture = { data: Uint8ClampedArray.from(rows.flat(2)), width: rows[0].length, height: rows.length };
  return (await readBarcodes(picture, { formats: ['QRCode'] })).map(({ text }) => text);
};
