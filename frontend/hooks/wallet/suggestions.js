import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useUser } from '../../context/session';
import { uploadForm } from '../../services/server/uploads';
import { isAsSuggested, likelyIssuer, suggestionsFrom } from '../../utils/documentForm';

/** What the server reads on these photos. The draft keeps it, so that they are read only once. */
function useReading(draft, type, photos) {
  const subject = [type, ...photos.map(({ uri }) => uri)].join();
  return useQuery({
    queryKey: ['reading', subject],
    enabled: Boolean(type && photos.length),
    initialData: draft.read().readings?.[subject],
    async queryFn({ signal }) {
      const values = { type, files: photos };
      const reading = await uploadForm('/document-readings', values, { bestEffort: true, signal });
      await draft.update({ readings: { [subject]: reading } });
      return reading;
    },
    staleTime: 'static',
    retry: false,
    gcTime: 0,
  });
}

/** Fills the fields that are blank or still as suggested. What the person entered always stays. */
function suggest(form, suggestions) {
  const values = form.getValues();
  const changes = Object.entries(suggestions).filter(
    ([field, value]) =>
      value !== (values.suggested[field] ?? '') && (!values[field] || isAsSuggested(values, field)),
  );
  if (!changes.length) return;
  form.setValue('suggested', { ...values.suggested, ...Object.fromEntries(changes) });
  const shouldValidate = form.formState.isSubmitted;
  for (const [field, value] of changes) form.setValue(field, value, { shouldValidate });
}

/** Fills in a document form from its photos and from the wallet. Gives the reading's query. */
export function useSuggestions({ form, draft, wallet, renewed }) {
  const { countryCode } = useUser();
  const [type, photos] = useWatch({ control: form.control, name: ['type', 'photos'] });
  const reading = useReading(draft, type, photos);
  const suggestions = {
    issuer: likelyIssuer(wallet, { type, renewed, countryCode }),
    ...(reading.data && suggestionsFrom(wallet, reading.data)),
  };

  // Once the form has been sent, a late reading must not change what the server was told.
  const apply = useEffectEvent(() => draft.read().record || suggest(form, suggestions));
  const news = JSON.stringify(suggestions);
  useEffect(() => void apply(), [news, form.restored]);
  return reading;
}
