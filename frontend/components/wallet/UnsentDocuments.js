import { DOCUMENT_TYPES, nameOf } from '@ride/common/documents.js';
import { countOf } from '@ride/common/text.js';
import { findVehicle } from '@ride/common/wallet.js';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useConfirm } from '../../context/feedback';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';
import { colors, radius } from '../../theme';
import { detailsOf } from '../../utils/documentForm';
import { Button, Card, Inline, Row, Section } from '../ui';

const DISCARD = {
  title: 'Discard this draft?',
  message: 'What you typed and photographed is deleted from this phone.',
  confirmLabel: 'Discard',
  destructive: true,
};

function UnsentCard({ wallet, draft, values, onDiscarded }) {
  const open = useOpen();
  const confirm = useConfirm();
  const canWrite = useCanWrite();
  const { type, issuer, photos, vehicleId } = values;
  const resends = canWrite && Boolean(draft.read().record) && photos.length > 0;
  const resume = (send) => open('AddDocument', { draft: draft.name, ...(send && { send }) });
  const discard = async () => (await confirm(DISCARD)) && draft.discard().then(onDiscarded);
  return (
    <Card>
      <Row
        icon={DOCUMENT_TYPES[type]?.icon ?? DOCUMENT_TYPES.other.icon}
        title={type ? nameOf(detailsOf(values), findVehicle(wallet, vehicleId)) : 'Document'}
        subtitle={[issuer, countOf(photos.length, 'photo')].filter(Boolean).join(' · ')}
        onPress={() => resume(false)}
      />
      {photos.length > 0 && (
        <Inline wrap>
          {photos.map(({ uri }, index) => (
            <Image
              key={uri}
              source={uri}
              cachePolicy="none"
              accessibilityLabel={`Unsent photo ${index + 1}`}
              style={styles.photo}
            />
          ))}
        </Inline>
      )}
      <Inline align="stretch">
        <Button small grow variant="secondary" label="Discard" onPress={discard} />
        <Button
          small
          grow
          label={resends ? 'Send again' : 'Continue'}
          onPress={() => resume(resends)}
        />
      </Inline>
    </Card>
  );
}

/** Takes the result of `useUnsent`. */
export const UnsentDocuments = ({ wallet, unsent, refetch }) =>
  unsent.length > 0 && (
    <Section title="Not sent">
      {unsent.map((one) => (
        <UnsentCard key={one.draft.name} wallet={wallet} {...one} onDiscarded={refetch} />
      ))}
    </Section>
  );

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, borderRadius: radius.inset, backgroundColor: colors.hairline },
});
