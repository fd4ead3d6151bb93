import { object } from 'yup';
import { PhotoField, photosRule } from '../../components/photos/PhotoField';
import { UploadBar } from '../../components/photos/UploadBar';
import { QueryState, Screen } from '../../components/ui';
import { DocumentFacts } from '../../components/wallet/DocumentFacts';
import { useToast } from '../../context/feedback';
import { useAddPhotos, useDocument } from '../../hooks/documents';
import { useDraft, useDraftForm } from '../../hooks/drafts';

const schema = object({ photos: photosRule });

function PhotosForm({ draft, document, onDone }) {
  const form = useDraftForm(draft, {
    schema,
    defaultValues: { photos: [] },
    write: useAddPhotos(document),
    onDone,
  });
  return (
    <Screen white footer={<UploadBar form={form} label="Send for review" />}>
      <DocumentFacts outlined document={document} />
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
