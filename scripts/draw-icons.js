// Redraws the app's icons from one drawing. Needs ImageMagick's `convert` on the PATH.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { appDir } from './paths.js';

const SIDE_PX = 1024;
const GRADIENT = ['-define', 'gradient:direction=East', 'gradient:#455CB0-#0F6C95'];

// A receipt with a torn edge, a tick and two lines, centred on the origin. Black is cut out of it.
const RECEIPT = `
  fill white
  path 'M -220,-240 Q -220,-290 -170,-290 L 170,-290 Q 220,-290 220,-240 L 220,290
        L 147,240 L 73,290 L 0,240 L -73,290 L -147,240 L -220,290 Z'
  fill none stroke black stroke-linecap round stroke-linejoin round
  stroke-width 52 path 'M -100,-108 L -30,-38 L 104,-176'
  stroke-width 32 path 'M -118,66 L 118,66' path 'M -118,146 L 20,146'`;

const whiteReceipt = (scale) => [
  '(',
  'xc:black',
  ...['-draw', `translate ${SIDE_PX / 2},${SIDE_PX / 2} scale ${scale},${scale} ${RECEIPT}`],
  ...['-alpha', 'off', '-background', 'white', '-alpha', 'shape'],
  ')',
];
const tile = (scale) => [...GRADIENT, ...whiteReceipt(scale), '-composite', '-alpha', 'off'];

const pictures = {
  'src/assets/icon.png': tile(1),
  // Android's launchers may mask all but the middle 61%.
  'src/assets/adaptive-icon.png': whiteReceipt(0.72),
  'src/assets/adaptive-background.png': GRADIENT,
  'src/assets/splash-icon.png': [...whiteReceipt(0.9), '-resize', '512'],
  'src/assets/favicon.png': [...tile(1.3), '-resize', '48'],
  'public/icon-192.png': [...tile(1), '-resize', '192'],
  'public/icon-512.png': [...tile(1), '-resize', '512'],
};

for (const [name, steps] of Object.entries(pictures)) {
  const file = path.join(appDir, name);
  execFileSync('convert', ['-size', `${SIDE_PX}x${SIDE_PX}`, ...steps, '-depth', '8', '-strip', file]);
}
