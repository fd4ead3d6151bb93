import { recheckConnection } from '../../services/server/network';
import { EmptyState, Loading } from './EmptyState';

const isRefusal = (error) => [403, 404].includes(error?.status);

/** Whether a query has something to show. Old data stays up unless access to it has gone. */
const hasContent = (query) => query.data !== undefined && !isRefusal(query.error);

/** Shows loading, offline or failure until the query has data, then calls `children(data)`. */
export function QueryState({ query, children }) {
  if (hasContent(query)) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="No connection"
        hint="This will load by itself when you are back online."
        action={{ label: 'Try again', variant: 'secondary', onPress: recheckConnection }}
      />
    );
  }
  if (!query.isError || query.isFetching) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={isRefusal(query.error) ? 'Not available' : 'This did not load'}
      hint={query.error.message}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
