import { object } from 'yup';
import { useToast } from '../../context/feedback';
import { useAddPhotos } from '../../hooks/documents';
import { useDraft, useDraftForm } from '../../hooks/drafts';
import { PhotoField, photosRule } from '../photos/PhotoField';
import { UploadBar } from '../photos/UploadBar';
import { Card } from '../ui';

const schema = object({ photos: photosRule });

function PhotosForm({ draft, document }) {
  const toast = useToast();
  const form = useDraftForm(draft, {
    schema,
    defaultValues: { photos: [] },
    write: useAddPhotos(document),
    onDone: () => toast.show({ title: 'Sent for review' }),
  });
  return (
    <Card>
      <PhotoField form={form} />
      <UploadBar form={form} label="Send for review" />
    </Card>
  );
}

/** Finishes a document whose details were saved but whose photos never arrived. */
export function MissingPhotos({ document }) {
  const draft = useDraft(`photos.${document.id}`);
  return draft && <PhotosForm draft={draft} document={document} />;
}
