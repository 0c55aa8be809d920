import { useEffect, useState, type ReactElement } from 'react';

import type { LazyModule } from '@/utils/LazyModule';

import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadingState } from './LoadingState';

interface LazyContentProps<Exports> extends Pick<EmptyStateProps, 'headingLevel'> {
  module: LazyModule<Exports>;
  loadingMessage: string;
  children: (moduleExports: Exports) => ReactElement;
}

/**
 * Renders `children` once `module` has loaded, and offers a retry when its download fails. Suspense
 * is not used, because it keeps its fallback on screen for at least 300 ms.
 */
export function LazyContent<Exports>({
  module,
  loadingMessage,
  headingLevel,
  children,
}: LazyContentProps<Exports>): ReactElement {
  const [moduleExports, setModuleExports] = useState(module.loadedExports);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!moduleExports && !hasFailed)
      module.load().then(setModuleExports, () => setHasFailed(true));
  }, [hasFailed, module, moduleExports]);

  if (moduleExports) return children(moduleExports);
  if (!hasFailed) return <LoadingState message={loadingMessage} headingLevel={headingLevel} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="Couldn’t open this page"
      message="Check your connection. Your resumes and jobs are safe on this device."
      headingLevel={headingLevel}
    >
      <Button label="Try again" icon="refresh" onPress={() => setHasFailed(false)} />
    </EmptyState>
  );
}
