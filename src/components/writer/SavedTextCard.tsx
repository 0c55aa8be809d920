import type { ReactElement } from 'react';

import { AppText, Card } from '@/components/common';
import type { Draft } from '@/store/writerStore';

import { SourceLabel } from './SourceLabel';

export function SavedTextCard({
  title,
  draft,
}: {
  title: string;
  draft: Pick<Draft, 'text' | 'source'>;
}): ReactElement {
  return (
    <Card title={title} accessory={<SourceLabel source={draft.source} />}>
      <AppText selectable>{draft.text}</AppText>
    </Card>
  );
}
