import type { ErrorCode } from '@club-scoreboard/core';
import type { QueryObserverBaseResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useStaleMark } from '@/components/layout';
import { Button } from '@/components/ui';
import { colors } from '@/constants/theme';
import { messageOf } from '@/hooks/shared/useTask';
import { useConnection } from '@/stores/connection';

import { EmptyState } from './EmptyState';

interface QueryStateProps<Data> {
  query: Pick<QueryObserverBaseResult<Data, unknown>, 'data' | 'error' | 'fetchStatus'> & {
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

const NO_ACCESS: readonly unknown[] = ['forbidden', 'not_found'] satisfies ErrorCode[];

function codeOf(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.primary.DEFAULT}
      style={{ padding: 40 }}
    />
  );
}

/** Draws a read's data, marked as old if it could not be refreshed, or says why there is none. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const { data, error, fetchStatus } = query;
  const failed = Boolean(error);
  const denied = NO_ACCESS.includes(codeOf(error));
  const online = useConnection((connection) => connection.online);
  useStaleMark(data !== undefined && (failed || !online) && !denied);

  if (denied)
    return <EmptyState icon="lock-outline" title="Not available" message={messageOf(error)} />;
  if (data !== undefined) return children(data);
  if (!failed) return <Spinner />;
  // A read is made from the screen's address, so that is what the server found wrong.
  if (codeOf(error) === 'invalid_request')
    return <EmptyState icon="link-off" title="This link is broken" message="Ask for it again." />;
  return (
    <EmptyState icon="cloud-off" title="Could not load this" message={messageOf(error)}>
      <Button
        variant="outline"
        label="Try again"
        busy={fetchStatus === 'fetching'}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
