/** Caches the app and asks the browser not to evict its data. The app also runs if either is refused. */
export function enableOfflineUse(): void {
  void Promise.allSettled([
    navigator.serviceWorker?.register('/service-worker.js'),
    navigator.storage?.persist(),
  ]);
}
