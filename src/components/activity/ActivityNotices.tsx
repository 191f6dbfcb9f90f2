import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import type { List } from '@/model/parsing/list';
import type { ActivityQuery } from '@/queries/useActivity';
import { useConnectionProblem } from '@/queries/useConnectionProblem';
import type { EngineQuery } from '@/queries/useEngineQuery';
import { Notice } from '@/ui/feedback/Notice';
import { ErrorNotice, InvalidRowsNotice } from '../query/EngineErrorViews';
import { useDescribeError } from '../query/useDescribeError';

interface SourceProps {
  query: EngineQuery<List<unknown>>;
  /** What the query reads, such as "Signals". */
  subject: string;
}

function FailureNotice({ query: { data, error, refetch }, subject }: SourceProps): ReactNode {
  const describeError = useDescribeError();
  const title = `${subject} not ${data ? 'updated' : 'loaded'}`;
  // The connection banner already gives the cause, and the time of stale data.
  if (useConnectionProblem() !== null) {
    return !data && <Notice icon={CircleAlert} tone="secondary" title={title} />;
  }
  if (!error) return null;
  const cause = describeError(error);
  return (
    <ErrorNotice
      error={error}
      onRetry={refetch}
      title={title}
      detail={`${cause.title}\n${cause.detail}`}
    />
  );
}

function SourceNotices({ query, subject }: SourceProps): ReactElement {
  return (
    <>
      <FailureNotice query={query} subject={subject} />
      {query.data && <InvalidRowsNotice list={query.data} />}
    </>
  );
}

/** Names each source that the timeline lacks, wholly or in part. */
export function ActivityNotices({
  activity: { sources },
}: {
  activity: ActivityQuery;
}): ReactElement {
  return (
    <>
      <SourceNotices query={sources.signals} subject="Signals" />
      <SourceNotices query={sources.orders} subject="Orders" />
      <SourceNotices query={sources.logs} subject="Log entries" />
    </>
  );
}
