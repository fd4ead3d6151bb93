import { MAX_DOCUMENT_IMAGES } from '#common/limits.js';
import { archiveSchema, documentSchema } from '#common/schemas/documents.js';
import { pageQuery } from '#common/schemas/fields.js';
import { identitySchema } from '#common/schemas/identity.js';
import { imageUpload } from '../middleware/uploads.js';
import { addDocument, addImages, archiveDocument } from '../services/documents/changes.js';
import { listDocuments, showCover, showDocument } from '../services/documents/wallet.js';
import { openFile } from '../services/files.js';
import { showMyVerification, submitIdentity } from '../services/identity/submissions.js';
import { get, post, put } from './route.js';

const identityImages = imageUpload([
  { name: 'idImage', label: 'A photo of your ID', maxCount: 1 },
  { name: 'selfie', label: 'A selfie', maxCount: 1 },
]);
const documentImages = imageUpload([
  { name: 'files', label: 'At least one image', maxCount: MAX_DOCUMENT_IMAGES },
]);

const sendImage = (res, { contentType, bytes }) => res.type(contentType).send(bytes);

export const walletRoutes = [
  post(
    '/verifications',
    { body: identitySchema, images: identityImages, creates: true },
    submitIdentity,
  ),
  get('/me/verification', {}, showMyVerification),
  get('/me/cover', {}, showCover),
  get('/documents', { query: pageQuery }, listDocuments),
  post('/documents', { body: documentSchema, creates: true }, addDocument),
  get('/documents/:id', {}, showDocument),
  post('/documents/:id/files', { images: documentImages, creates: true }, addImages),
  put('/documents/:id/archive', { body: archiveSchema }, archiveDocument),
  get('/files/:key', { send: sendImage }, openFile),
];
