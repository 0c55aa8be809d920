export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';
export { RootLayout as default } from '@/components/app/RootLayout';

/** A deep link opens on top of the tabs, so that back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };
