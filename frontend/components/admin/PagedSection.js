import { Button, Card, QueryState, Section, Text } from '../ui';

/** A paged list as one part of a longer page. `children(items)` draws it, and `none` stands in. */
export function PagedSection({ title, query, none, children }) {
  return (
    <Section title={title}>
      <QueryState query={query}>
        {() =>
          query.items.length ? (
            children(query.items)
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
