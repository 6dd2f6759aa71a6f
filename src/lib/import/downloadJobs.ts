import { createTaskQueue, type EnqueueTask } from '../async/createTaskQueue';

/** Runs the downloads and deletions of each work in order, so that they never share its files. */
export interface DownloadJobs {
  /** Returns the result of the work's unfinished download, else starts one. */
  startDownload(workId: string, run: (signal: AbortSignal) => Promise<boolean>): Promise<boolean>;
  /** Aborts the work's download, and runs the deletion when the download has stopped. */
  startDeletion(workId: string, run: () => Promise<boolean>): Promise<boolean>;
  hasDownloads(): boolean;
}

export function createDownloadJobs(): DownloadJobs {
  const queues = new Map<string, EnqueueTask>();
  const downloads = new Map<string, { controller: AbortController; result: Promise<boolean> }>();

  function enqueueJob(workId: string, run: () => Promise<boolean>): Promise<boolean> {
    const enqueueTask = queues.get(workId) ?? createTaskQueue();
    queues.set(workId, enqueueTask);
    return enqueueTask(run);
  }

  return {
    startDownload(workId, run) {
      const unfinishedDownload = downloads.get(workId);
      if (unfinishedDownload) {
        return unfinishedDownload.result;
      }
      const controller = new AbortController();
      const result = enqueueJob(workId, () => run(controller.signal)).finally(() => {
        if (!controller.signal.aborted) {
          downloads.delete(workId);
        }
      });
      downloads.set(workId, { controller, result });
      return result;
    },
    startDeletion(workId, run) {
      downloads.get(workId)?.controller.abort();
      downloads.delete(workId);
      return enqueueJob(workId, run);
    },
    hasDownloads: () => downloads.size > 0,
  };
}
