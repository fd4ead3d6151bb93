import { Banner } from '../ui';

/** How the reading of a form's photos is going, and what it warns of. */
export function ReadingNotes({ reading: { data, isFetching, isError, refetch } }) {
  if (isFetching) {
    return <Banner icon="text-recognition" message="Reading your photos. You need not wait." />;
  }
  if (isError) {
    const message = 'The photos could not be read just now. Tap to try again, or type the details.';
    return <Banner tone="neutral" icon="refresh" message={message} onPress={() => refetch()} />;
  }
  if (data?.hireUse === 'differs') {
    const words = data.hireUseWords ? `It says: “${data.hireUseWords}”\n` : '';
    return (
      <Banner
        tone="bad"
        title="This policy does not seem to cover paying passengers"
        message={`${words}It is likely to be rejected. Ask your insurer for private-hire or rideshare cover.`}
      />
    );
  }
  const isBlank = data && !(data.number || data.issueDate || data.expiryDate);
  return (
    isBlank && (
      <Banner tone="neutral" message="We could not read the details. Type them in below." />
    )
  );
}
