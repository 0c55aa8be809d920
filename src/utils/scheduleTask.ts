/** Half a frame at 60 Hz, which leaves the other half for rendering and input. */
const TIME_SLICE_MS = 8;

const pendingTasks = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function runTimeSlice(): void {
  const deadline = performance.now() + TIME_SLICE_MS;
  try {
    for (const task of pendingTasks) {
      pendingTasks.delete(task);
      task();
      if (performance.now() >= deadline) break;
    }
  } finally {
    timer = pendingTasks.size > 0 ? setTimeout(runTimeSlice) : undefined;
  }
}

/** Runs `task` after earlier tasks, in time slices that yield to input. Returns its canceller. */
export function scheduleTask(task: () => void): () => void {
  pendingTasks.add(task);
  timer ??= setTimeout(runTimeSlice);
  return () => pendingTasks.delete(task);
}
