import { useState } from 'react';
import { LabelSheet } from '../../components/places/LabelSheet';
import {
  Button,
  EmptyState,
  IconButton,
  Inline,
  QueryState,
  Row,
  RowGroup,
  Screen,
} from '../../components/ui';
import { useToast } from '../../context/feedback';
import {
  useDeletePlace,
  useRenamePlace,
  useSavedPlaces,
  useSavePlace,
} from '../../hooks/places/places';
import { useOpen } from '../../hooks/screen/navigation';
import { iconOfLabel } from '../../utils/places';

export function SavedPlacesScreen() {
  const open = useOpen();
  const toast = useToast();
  const query = useSavedPlaces();
  const [renaming, setRenaming] = useState(null);
  const rename = useRenamePlace(renaming?.id);
  const remove = useDeletePlace();
  const save = useSavePlace();
  const add = {
    label: 'Add a place',
    icon: 'plus',
    onPress: () => open('AddPlace'),
  };
  const stopRenaming = () => setRenaming(null);

  const removeWithUndo = (place) =>
    remove.run(place.id, () =>
      toast.undo({ message: `${place.label} deleted`, onUndo: () => save.attempt(place) }),
    );

  const placeRow = (place) => (
    <Row
      key={place.id}
      icon={iconOfLabel(place.label)}
      title={place.label}
      subtitle={place.addressText}
      lines={2}
      action={
        <Inline gap={0}>
          <IconButton
            icon="pencil-outline"
            variant="plain"
            color="muted"
            label={`Rename ${place.label}`}
            disabled={rename.disabled}
            onPress={() => setRenaming(place)}
          />
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            color="muted"
            label={`Delete ${place.label}`}
            disabled={remove.disabled}
            onPress={() => removeWithUndo(place)}
          />
        </Inline>
      }
    />
  );

  return (
    <Screen footer={query.data?.length > 0 && <Button {...add} />}>
      <QueryState query={query}>
        {(places) =>
          places.length ? (
            <RowGroup>{places.map(placeRow)}</RowGroup>
          ) : (
            <EmptyState
              icon="star-outline"
              title="No saved places"
              hint="Save home, work or anywhere that you go often, and book it in one tap."
              action={add}
            />
          )
        }
      </QueryState>
      {renaming && (
        <LabelSheet
          title="Rename place"
          place={renaming}
          write={rename}
          onDone={stopRenaming}
          onClose={stopRenaming}
        />
      )}
    </Screen>
  );
}
