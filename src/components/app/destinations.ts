import type { IconName } from '@/components/common';

export interface Destination {
  /** The route's name in the tab navigator. */
  name: string;
  href: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export const DESTINATIONS: readonly Destination[] = [
  {
    name: 'index',
    href: '/',
    label: 'Resumes',
    icon: 'file-document-outline',
    activeIcon: 'file-document',
  },
  {
    name: 'templates',
    href: '/templates',
    label: 'Templates',
    icon: 'view-grid-outline',
    activeIcon: 'view-grid',
  },
  {
    name: 'jobs',
    href: '/jobs',
    label: 'Jobs',
    icon: 'briefcase-outline',
    activeIcon: 'briefcase',
  },
  {
    name: 'analytics',
    href: '/analytics',
    label: 'Analytics',
    icon: 'chart-box-outline',
    activeIcon: 'chart-box',
  },
  {
    name: 'settings',
    href: '/settings',
    label: 'Settings',
    icon: 'cog-outline',
    activeIcon: 'cog',
  },
];

/** The name of the destination that `pathname` belongs to. */
export function getDestinationName(pathname: string): string {
  const [, firstSegment] = pathname.split('/');
  return DESTINATIONS.find(({ name }) => name === firstSegment)?.name ?? 'index';
}
