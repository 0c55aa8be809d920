import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { describeSkippedRecords } from '@/domain/sync/describeSkippedRecords';
import { useStoreValue } from '@/hooks/useStores';

export function SkippedRecordNotices(): ReactElement {
  const skippedRecords = useStoreValue('syncStore', (state) => state.skippedRecords);
  const records = useStoreValue('recordStore', (state) => state.records);
  return (
    <>
      {describeSkippedRecords(skippedRecords, records).map(({ title, detail }) => (
        <Notice key={detail} tone="orange" detail={detail}>
          {title}
        </Notice>
      ))}
    </>
  );
}
