import { nameOf } from '@ride/common/documents.js';
import { countOf } from '@ride/common/text.js';
import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceRow, Dialog } from '../ui';

/** For a form that was changed after its reply was lost. `onSend` gets the id to archive, if any. */
export function EarlierVersionDialog({ earlier, type, onSend, onCancel }) {
  const { id, status, issuer, numberMasked, fileKeys, vehicle } = earlier;
  const counts = status === 'valid';
  const [replace, setReplace] = useState(!counts && earlier.type === type);
  return (
    <Dialog
      visible
      icon="file-replace-outline"
      title="Your first try arrived"
      message={`We already have ${nameOf(earlier, vehicle)}: ${issuer}, ${numberMasked}, with ${countOf(fileKeys.length, 'photo')}. You have changed the form since.`}
      confirmLabel="Send"
      onConfirm={() => onSend(replace ? id : null)}
      onCancel={onCancel}
    >
      <View role="radiogroup" aria-label="The first one">
        <ChoiceRow
          title="Replace it"
          subtitle={`It is archived${counts ? ', and its approval stops counting' : ''}.`}
          selected={replace}
          onPress={() => setReplace(true)}
        />
        <ChoiceRow title="Keep both" selected={!replace} onPress={() => setReplace(false)} />
      </View>
    </Dialog>
  );
}
