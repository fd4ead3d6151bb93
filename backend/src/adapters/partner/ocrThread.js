// tesseract.js throws some failures where no caller can catch them, and hands out no way to stop
// a worker that is still starting. Run from this thread, both end with the thread.
import { parentPort } from 'node:worker_threads';
import english from '@tesseract.js-data/eng';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { findPrint } from './findPrint.js';

const ENGINES = {
  print: {
    mode: OEM.LSTM_ONLY,
    parameters: { tessedit_pageseg_mode: PSM.SPARSE_TEXT, tessedit_do_invert: '0' },
  },
  // The newer engine reads the filler "<" as letters.
  zone: {
    mode: OEM.TESSERACT_ONLY,
    parameters: {
      tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
      tessedit_char_whitelist: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789<',
    },
  },
};

const started = {};

async function startEngine({ mode, parameters }) {
  // Without these two options it downloads its data and caches it in the working directory.
  const worker = await createWorker('eng', mode, {
    langPath: english.langPath,
    cacheMethod: 'none',
  });
  await worker.setParameters({ ...parameters, user_defined_dpi: '300' });
  return worker;
}

async function readLines({ engine, image }) {
  started[engine] ??= await startEngine(ENGINES[engine]);
  const { data } = await started[engine].recognize(image, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map(({ text, bbox, words }) => ({
      text: text.trim(),
      box: bbox,
      words: words.map((word) => ({ text: word.text, confidence: word.confidence })),
    }));
}

const JOBS = { findPrint, readLines };

parentPort.on('message', async ({ job, input }) => parentPort.postMessage(await JOBS[job](input)));
