import { spellDate } from '@ride/common/calendar.js';
import { DELETION_DUE_MONTHS } from '@ride/common/limits.js';
import { countOf } from '@ride/common/text.js';
import { ConfirmButton } from '../../components/account/ConfirmButton';
import { Banner, Button, Card, Screen, Section, Text } from '../../components/ui';
import { useToast } from '../../context/feedback';
import { useUser } from '../../context/session';
import { useDownloadMyData, useRequestDeletion } from '../../hooks/account/myData';

const ASK_FOR_DELETION = {
  title: 'Ask for deletion?',
  message:
    'You can no longer book or drive, you leave your fleets, and a ride that has not started is cancelled. This cannot be undone.',
  icon: 'delete-outline',
  confirmLabel: 'Delete',
};

function Download() {
  const toast = useToast();
  const download = useDownloadMyData();
  return (
    <Card>
      <Text>
        One JSON file with your profile, identity details, document records, rides, messages and
        places. Photos are not in it.
      </Text>
      <Button
        icon="download"
        label="Download my data"
        write={download}
        onPress={() =>
          download.run(undefined, (saved) => saved && toast.show({ title: 'File saved' }))
        }
      />
    </Card>
  );
}

function Deletion() {
  const { deletionDueDate } = useUser();
  const request = useRequestDeletion();

  if (deletionDueDate) {
    return (
      <Banner
        tone="ended"
        icon="delete-clock"
        title={`Your data will be erased by ${spellDate(deletionDueDate)}`}
        message="That can happen on any day before then, so download it now if you want a copy."
      />
    );
  }
  return (
    <Card>
      <Text>
        {`Your profile is hidden at once, and staff erase your personal data within ${countOf(DELETION_DUE_MONTHS, 'month')}. Document history and audit entries stay under a bare id.`}
      </Text>
      <ConfirmButton
        icon="delete-outline"
        label="Request deletion"
        question={ASK_FOR_DELETION}
        write={request}
      />
    </Card>
  );
}

export function MyDataScreen() {
  return (
    <Screen>
      <Section title="Take a copy">
        <Download />
      </Section>
      <Section title="Delete your account">
        <Deletion />
      </Section>
    </Screen>
  );
}
