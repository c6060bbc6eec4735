import type {Page} from '@countermark/contract';
import type {ReactElement} from 'react';
import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {LoadState} from '../../components/LoadState';
import type {PagedList} from '../../hooks/usePagedList';

interface Props {
  list: PagedList<Page<unknown>>;
  subject: string;
  empty: EmptyStateProps;
}

/** What follows the loaded rows: the wait for more, why they did not come, or that there are none. */
export function PagedListFooter({
  list: {loaded, error, retry},
  subject,
  empty,
}: Props): ReactElement | null {
  if (!loaded || loaded.nextCursor) {
    return <LoadState subject={subject} error={error} onRetry={retry} />;
  }
  return loaded.items.length === 0 ? <EmptyState {...empty} /> : null;
}
