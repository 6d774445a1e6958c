import { Skeleton, SkeletonRows } from '../ui';

/** A summary panel above rows, the layout of both the Billing tab and an invoice. */
export function BillingSkeleton() {
  return (
    <>
      <Skeleton kind="cut" height={190} />
      <SkeletonRows count={3} height={72} />
    </>
  );
}
