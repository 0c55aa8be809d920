import { useEffect, useEffectEvent } from 'react';

/** The browser's back button resets the router's state, which bypasses `usePreventRemove`. */
export function useBrowserBack(isEnabled: boolean, onBack: () => void): void {
  const handleNavigation = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  });

  useEffect(() => {
    if (!isEnabled || !('navigation' in window)) return;
    const listener = (event: NavigateEvent): void => handleNavigation(event);
    window.navigation.addEventListener('navigate', listener);
    return () => window.navigation.removeEventListener('navigate', listener);
  }, [isEnabled]);
}
