import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { describeEngineError } from '@/engine/describeEngineError';
import { EngineError } from '@/engine/EngineError';
import { formatCount } from '@/format/numbers';
import type { List } from '@/model/parsing/list';
import { EmptyState } from '@/ui/feedback/EmptyState';
import { Notice } from '@/ui/feedback/Notice';
import type { Action } from '@/ui/buttons/TextButton';
import { useDescribeError } from './useDescribeError';

interface ErrorViewProps {
  error: EngineError;
  onRetry?: () => unknown;
}

function useRemedyAction({ error, onRetry }: ErrorViewProps): Action {
  const router = useRouter();
  switch (describeEngineError(error).remedy) {
    case 'retry':
      return { label: 'Retry', onPress: () => onRetry?.() };
    case 'editConnection':
      return { label: 'Connect', onPress: () => router.navigate('/edit-connection') };
    case 'checkEngine':
      return { label: 'Check engine', onPress: () => router.navigate('/check-engine') };
  }
}

interface ErrorNoticeProps extends ErrorViewProps {
  /** Replaces the error's own title. */
  title?: string;
  /** Replaces the error's own detail. */
  detail?: string;
  tone?: 'negative' | 'warning';
}

/** An error and its remedy in one row, for a card or above a list. */
export function ErrorNotice({
  error,
  onRetry,
  title,
  detail,
  tone = 'negative',
}: ErrorNoticeProps): ReactElement {
  const describeError = useDescribeError();
  const description = describeError(error);
  const action = useRemedyAction({ error, onRetry });
  return (
    <Notice
      icon={tone === 'negative' ? CircleAlert : TriangleAlert}
      tone={tone}
      title={title ?? description.title}
      detail={detail ?? description.detail}
      action={action}
    />
  );
}

/** An error and its remedy in place of a whole screen's content. */
export function ErrorState({ error, onRetry }: ErrorViewProps): ReactElement {
  const describeError = useDescribeError();
  const { title, detail } = describeError(error);
  const action = useRemedyAction({ error, onRetry });
  return (
    <EmptyState icon={CircleAlert} tone="negative" title={title} help={detail} action={action} />
  );
}

/** Counts the rows of `list` that could not be read. Renders nothing if there are none. */
export function InvalidRowsNotice({ list }: { list: List<unknown> }): ReactElement | null {
  const describeError = useDescribeError();
  if (list.invalidCount === 0) return null;
  const error = new EngineError('malformed', { problems: list.problems });
  const count = `${formatCount(list.invalidCount, 'row')} could not be read.`;
  return <ErrorNotice error={error} detail={`${count}\n${describeError(error).detail}`} />;
}
