import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { QueryBoundary, Screen, ScreenHeader, Skeleton } from '../ui';

/** The loading, error and offline states of a moment whose offer has not arrived. */
export function MomentPlaceholder({ query }: { query: UseQueryResult }) {
  const navigation = useNavigation();
  const skeleton = (
    <>
      <Skeleton kind="cut" height={260} />
      <Skeleton width="70%" height={36} />
      <Skeleton kind="cut" height={130} />
    </>
  );
  return (
    <Screen header={<ScreenHeader onClose={navigation.goBack} />}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
