// Parses the XML in `workerData.text`. On the main thread, a large file would stall every request.
import { workerData } from 'node:worker_threads';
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
workerData.resultPort.postMessage(parser.parse(workerData.text, true));
