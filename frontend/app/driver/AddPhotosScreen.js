import { DOCUMENT_TYPES, nameOf } from '@ride/common/documents.js';
import { countOf } from '@ride/common/text.js';
import { object } from 'yup';
import { PhotoField, photosRule } from '../../components/photos/PhotoField';
import { UploadBar } from '../../components/photos/UploadBar';
import { Banner, QueryState, Row, RowGroup, Screen } from '../../components/ui';
import { useToast } from '../../context/feedback';
import { useAddPhotos, useDocument } from '../../hooks/wallet/documents';
import { useDraft, useDraftForm } from '../../hooks/forms/drafts';

const schema = object({ photos: photosRule });

function PhotosForm({ draft, document, onDone }) {
  const form = useDraftForm(draft, {
    schema,
    defaultValues: { photos: [] },
    write: useAddPhotos(document.id, draft),
    onDone,
  });
  return (
    <Screen white footer={<UploadBar form={form} label="Send for review" />}>
      <RowGroup outlined>
        <Row
          icon={DOCUMENT_TYPES[document.type].icon}
          title={nameOf(document, document.vehicle)}
          subtitle={`${document.issuer} · ${document.numberMasked}`}
        />
      </RowGroup>
      {document.fileKeys.length > 0 && (
        <Banner
          message={`It already has ${countOf(document.fileKeys.length, 'photo')}. New ones are added, and none is taken away.`}
        />
      )}
      <PhotoField form={form} />
    </Screen>
  );
}

/** Finishes a document whose details were saved but whose photos never arrived. */
export function AddPhotosScreen({ navigation, route }) {
  const { documentId } = route.params;
  const toast = useToast();
  const query = useDocument(documentId);
  const draft = useDraft(`photos.${documentId}`);

  function finish() {
    toast.show({ title: 'Sent for review' });
    navigation.popTo('Document', { documentId });
  }

  return (
    <QueryState query={query}>
      {(document) => draft && <PhotosForm draft={draft} document={document} onDone={finish} />}
    </QueryState>
  );
}
