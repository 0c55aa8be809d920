import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Template } from '@/types/template.types';

import { TemplateGalleryScreen } from './TemplateGalleryScreen';

function openTemplate({ id }: Template): void {
  router.push(`/templates/${id}`);
}

export function TemplatesTabScreen(): ReactElement {
  return (
    <TemplateGalleryScreen title="Templates" navigation="none" onPressTemplate={openTemplate} />
  );
}
