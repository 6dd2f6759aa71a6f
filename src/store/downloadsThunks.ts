import { completeDownload, listDownloads, saveDownload } from '../db/downloadRepository';
import { throwIfAborted } from '../lib/async/task';
import { CorruptWorkError } from '../lib/document/CorruptWorkError';
import { openFileWork } from '../lib/document/fileWork';
import { WorkLimitError } from '../lib/document/limits';
import {
  listStoredWorkIds,
  removeStoredWork,
  removeUnlistedWorks,
} from '../lib/document/storeWork';
import type { StoredWork } from '../lib/document/types';
import { importWork } from '../lib/import/importWork';
import type { Download, DownloadFailure } from '../lib/import/types';
import { StorageFullError } from '../services/StorageFullError';
import type { AppServices } from './appServices';
import type { AppThunk } from './createStore';
import { NO_DOWNLOAD, selectDownload, setDownload, setDownloads } from './downloadsSlice';
import { reloadPosition } from './librarySlice';
import { attemptSave } from './saveFailureSlice';

/** The part of the progress bar that the transfer fills; the import fills the rest. */
const TRANSFER_FRACTION = 0.5;
const PROGRESS_STEP = 0.02;
const STARTED_DOWNLOAD: Download = { status: 'downloading', progress: 0 };

/** For cleanup that the next launch repeats. */
function ignoreError(): void {}

function getFailureReason(error: unknown): DownloadFailure {
  if (error instanceof StorageFullError) {
    return 'storageFull';
  }
  return error instanceof WorkLimitError ? 'tooLarge' : 'transfer';
}

/** A work is ready only if it has both a row and files; a restored backup has rows only. */
export function loadDownloads(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { downloadJobs, fileStore, userDatabase }) => {
    const rows = await listDownloads(userDatabase);
    const storedIds = new Set(await listStoredWorkIds(fileStore));
    if (downloadJobs.hasDownloads()) {
      return;
    }
    const readyIds = new Set(rows.filter(([, { status }]) => status === 'ready').map(([id]) => id));
    await removeUnlistedWorks(fileStore, readyIds).catch(ignoreError);
    const downloads = rows.filter(([workId]) => !readyIds.has(workId) || storedIds.has(workId));
    dispatch(setDownloads(Object.fromEntries(downloads)));
  };
}

function transferAndStore(workId: string, signal: AbortSignal): AppThunk<Promise<Download>> {
  return async (dispatch, _getState, { clock, fileStore, userDatabase, workSource }) => {
    let shownProgress = 0;
    const showProgress = (progress: number) => {
      if (!signal.aborted && progress >= shownProgress + PROGRESS_STEP) {
        shownProgress = progress;
        dispatch(setDownload({ workId, download: { status: 'downloading', progress } }));
      }
    };

    throwIfAborted(signal);
    await saveDownload(userDatabase, workId, STARTED_DOWNLOAD);
    const file = await workSource.fetchWork(workId, {
      signal,
      // Without a stated size, each event covers a tenth of the remaining distance.
      onProgress: fraction =>
        showProgress(
          fraction === null
            ? shownProgress + (TRANSFER_FRACTION - shownProgress) / 10
            : fraction * TRANSFER_FRACTION,
        ),
    });
    const { byteCount, charCount, unknownAnnotations } = await importWork({
      files: fileStore,
      workId,
      file,
      signal,
      onProgress: fraction => showProgress(TRANSFER_FRACTION + fraction * (1 - TRANSFER_FRACTION)),
    });
    if (unknownAnnotations.length > 0) {
      console.info(`Work ${workId} has unknown annotations`, unknownAnnotations);
    }
    const download: Download = { status: 'ready', byteCount, charCount, parsedAt: clock.getTime() };
    const work = await openFileWork(fileStore, workId);
    await completeDownload(userDatabase, { workId, download, work });
    await dispatch(reloadPosition(workId));
    return download;
  };
}

/** Resolves with whether the work is ready; a failure is in the work's status. */
export function downloadWork(workId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { downloadJobs, fileStore, userDatabase }) => {
    const { status } = selectDownload(getState(), workId);
    if (status === 'ready') {
      return true;
    }
    if (status !== 'downloading') {
      dispatch(setDownload({ workId, download: STARTED_DOWNLOAD }));
    }
    return downloadJobs.startDownload(workId, async signal => {
      let download: Download;
      try {
        download = await dispatch(transferAndStore(workId, signal));
      } catch (error) {
        download = { status: 'failed', reason: getFailureReason(error) };
        await saveDownload(userDatabase, workId, download).catch(ignoreError);
        await removeStoredWork(fileStore, workId).catch(ignoreError);
      }
      // The deletion that aborts a download has already set the status.
      if (!signal.aborted) {
        dispatch(setDownload({ workId, download }));
      }
      return download.status === 'ready' && !signal.aborted;
    });
  };
}

/** The row goes first, so that a kill leaves no work with missing files. */
async function removeRowAndFiles({ fileStore, userDatabase }: AppServices, workId: string) {
  try {
    await saveDownload(userDatabase, workId, NO_DOWNLOAD);
    await removeStoredWork(fileStore, workId).catch(ignoreError);
  } catch (error) {
    if (!(error instanceof StorageFullError)) {
      throw error;
    }
    // Even a DELETE needs space for SQLite's journal. A row without files reads as no download.
    await removeStoredWork(fileStore, workId);
    await saveDownload(userDatabase, workId, NO_DOWNLOAD).catch(ignoreError);
  }
}

/** Keeps the work's position, marks and words. Resolves with whether the work was deleted. */
export function deleteDownload(workId: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState, services) => {
    const download = selectDownload(getState(), workId);
    dispatch(setDownload({ workId, download: NO_DOWNLOAD }));
    return services.downloadJobs.startDeletion(workId, async () => {
      const isDeleted = await dispatch(attemptSave(() => removeRowAndFiles(services, workId)));
      if (!isDeleted && download.status === 'ready') {
        dispatch(setDownload({ workId, download }));
      }
      return isDeleted;
    });
  };
}

/** Does nothing if the download has already ended. */
export function cancelDownload(workId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectDownload(getState(), workId).status === 'downloading') {
      await dispatch(deleteDownload(workId));
    }
  };
}

/** When a read rejects with CorruptWorkError, now or later, the work offers a new download. */
export function openStoredWork(workId: string): AppThunk<Promise<StoredWork>> {
  return async (dispatch, getState, { fileStore }) => {
    const openedDownload = selectDownload(getState(), workId);
    const reportCorruption = (error: unknown): never => {
      const isSameCopy = selectDownload(getState(), workId) === openedDownload;
      if (error instanceof CorruptWorkError && openedDownload.status === 'ready' && isSameCopy) {
        dispatch(setDownload({ workId, download: { status: 'failed', reason: 'corrupt' } }));
      }
      throw error;
    };
    const work = await openFileWork(fileStore, workId).catch(reportCorruption);
    return { ...work, readChunk: index => work.readChunk(index).catch(reportCorruption) };
  };
}
