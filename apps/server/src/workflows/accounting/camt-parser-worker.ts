// Parses the XML in `workerData`. On the main thread, a large file would stall every request.
import { parentPort, workerData } from 'node:worker_threads';
import { XMLParser } from 'fast-xml-parser';

const REPEATED_ELEMENTS = [
  'Ntfctn',
  'Stmt',
  'Ntry',
  'NtryDtls',
  'TxDtls',
  'Strd',
  'Ustrd',
  'RfrdDocInf',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => REPEATED_ELEMENTS.includes(name),
});
parentPort?.postMessage(parser.parse(workerData, true));
