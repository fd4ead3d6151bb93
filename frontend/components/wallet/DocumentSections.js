import { useOpen } from '../../hooks/screen/navigation';
import { sectionsOf } from '../../utils/wallet';
import { DocumentRow } from './DocumentRow';
import { FoldedSection } from './FoldedSection';

/** The user's own documents, grouped by type. */
export function DocumentSections({ documents }) {
  const open = useOpen();
  return sectionsOf(documents).map((section) => (
    <FoldedSection
      key={section.key}
      title={section.title}
      items={section.documents}
      first={10}
      renderRow={(document) => (
        <DocumentRow
          key={document.id}
          document={document}
          showType={section.key === 'archived'}
          onPress={() => open('Document', { documentId: document.id })}
        />
      )}
    />
  ));
}
