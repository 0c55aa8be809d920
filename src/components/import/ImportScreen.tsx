import { type ReactElement, useEffect, useState } from 'react';

import { useStoreActions, useStoreValue } from '@/hooks/useStores';

import { ImportProgress } from './ImportProgress';
import { ImportSource } from './ImportSource';
import { ReviewScreen } from './ReviewScreen';

/** Shows the step that the import is at: choosing a source, reading it, or the review. */
export function ImportScreen(): ReactElement {
  const { cancelImport } = useStoreActions('importStore');
  const review = useStoreValue('importStore', (state) => state.review);
  const isReading = useStoreValue('importStore', (state) => state.progress !== null);
  const [pastedText, setPastedText] = useState('');
  useEffect(() => cancelImport, [cancelImport]);

  if (review) return <ReviewScreen key={review.resume.id} review={review} />;
  if (isReading) return <ImportProgress />;
  return <ImportSource text={pastedText} onChangeText={setPastedText} />;
}
