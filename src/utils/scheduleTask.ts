/** Half a frame at 60 Hz, which leaves the other half for rendering and input. */
const TIME_SLICE_MS = 8;

const pendingTasks = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function runTimeSlice(): void {
  // Set before the work, so that a browser's minimum timeout of 4 ms elapses during the slice.
  if (pendingTasks.size > 0) timer = setTimeout(runTimeSlice);
  const deadline = performance.now() + TIME_SLICE_MS;
  for (const task of pendingTasks) {
    pendingTasks.delete(task);
    task();
    if (performance.now() >= deadline) break;
  }
}

/** Runs `task` after earlier tasks, in time slices that yield to input. Returns its canceller. */
export function scheduleTask(task: () => void): () => void {
  if (pendingTasks.size === 0) {
    clearTimeout(timer);
    timer = setTimeout(runTimeSlice);
  }
  pendingTasks.add(task);
  return () => pendingTasks.delete(task);
}
