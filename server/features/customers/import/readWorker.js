import { parentPort, workerData } from 'node:worker_threads';
import { readList } from './readList.js';

parentPort.postMessage(await readList(workerData));
