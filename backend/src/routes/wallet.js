import { MAX_DOCUMENT_IMAGES } from '#common/limits.js';
import { archiveSchema, documentSchema, readingSchema } from '#common/schemas/documents.js';
import { coverQuery } from '#common/schemas/driving.js';
import { pageQuery } from '#common/schemas/fields.js';
import { identitySchema } from '#common/schemas/identity.js';
import { imageUpload } from '../middleware/uploads.js';
import {
  addDocument,
  addImages,
  archiveDocument,
  correctDocument,
} from '../services/verification/documentChanges.js';
import { readDocument } from '../services/verification/documentReadings.js';
import { listDocuments, showDocument } from '../services/verification/wallet.js';
import { showCover } from '../services/driving/goingOnline.js';
import {
  IDENTITY_SUBMISSIONS,
  NEW_DOCUMENTS,
  READINGS,
  UPLOADS,
} from '../services/work/allowances.js';
import { openFile } from '../services/work/files.js';
import { PHOTOS } from '../services/work/lanes.js';
import {
  showMyVerification,
  showSubmissionStatus,
  submitIdentity,
} from '../services/verification/identitySubmissions.js';
import { get, HOT, post, put } from './route.js';

const identityImages = imageUpload([
  { name: 'idImage', label: 'A photo of your ID', maxCount: 1 },
  { name: 'selfie', label: 'A selfie', maxCount: 1 },
]);
const FILES = [{ name: 'files', label: 'At least one image', maxCount: MAX_DOCUMENT_IMAGES }];

const sendImage = (res, { contentType, bytes }) => res.type(contentType).send(bytes);

const DOCUMENT = { body: documentSchema, onRepeat: showDocument };

export const walletRoutes = [
  post(
    '/verifications',
    {
      body: identitySchema,
      images: identityImages,
      creates: true,
      limits: [UPLOADS, IDENTITY_SUBMISSIONS],
      onRepeat: showSubmissionStatus,
    },
    submitIdentity,
  ),
  get('/me/verification', {}, showMyVerification),
  get('/me/cover', { query: coverQuery }, showCover),
  post(
    '/document-readings',
    {
      body: readingSchema,
      images: imageUpload(FILES, { inMemory: true }),
      // A form asks again when its photos change, before the earlier answer has come.
      lane: { what: 'readings', running: 3, waiting: 0 },
      limits: [READINGS],
      transaction: false,
      takesKey: false,
    },
    readDocument,
  ),
  get('/documents', { ...HOT, query: pageQuery }, listDocuments),
  post('/documents', { ...DOCUMENT, creates: true, limits: [NEW_DOCUMENTS] }, addDocument),
  get('/documents/:id', {}, showDocument),
  put('/documents/:id', DOCUMENT, correctDocument),
  post(
    '/documents/:id/files',
    { images: imageUpload(FILES), creates: true, limits: [UPLOADS], onRepeat: showDocument },
    addImages,
  ),
  put('/documents/:id/archive', { body: archiveSchema, onRepeat: showDocument }, archiveDocument),
  get('/files/:key', { lane: PHOTOS, send: sendImage }, openFile),
];
