import { useRecordsOf } from '../../hooks/staff/admin';
import { Button, Card, QueryState, RowGroup, Section, Text } from '../ui';

/** One `kind` of a person's records, a page at a time. `none` is said when there are none. */
export function Records({ userId, kind, title, none, renderRow }) {
  const query = useRecordsOf(userId, kind);
  return (
    <Section title={title}>
      <QueryState query={query}>
        {() =>
          query.items.length ? (
            <RowGroup>{query.items.map(renderRow)}</RowGroup>
          ) : (
            <Card>
              <Text color="muted">{none}</Text>
            </Card>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="plain"
          label="Show more"
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
