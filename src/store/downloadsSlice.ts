import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Download } from '../lib/import/types';

type DownloadsById = Record<string, Download>;

export const NO_DOWNLOAD: Download = { status: 'none' };

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {} as DownloadsById,
  reducers: {
    setDownloads: (_state, action: PayloadAction<DownloadsById>) => action.payload,
    setDownload(state, action: PayloadAction<{ workId: string; download: Download }>) {
      const { workId, download } = action.payload;
      if (download.status === 'none') {
        delete state[workId];
      } else {
        state[workId] = download;
      }
    },
  },
  selectors: {
    selectDownloads: state => state,
    selectDownload: (state, workId: string): Download => state[workId] ?? NO_DOWNLOAD,
  },
});

export const { setDownloads, setDownload } = downloadsSlice.actions;
export const { selectDownloads, selectDownload } = downloadsSlice.selectors;
