import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, isAiSupported: false },
  reducers: {
    setIsOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setIsAiSupported(state, action: PayloadAction<boolean>) {
      state.isAiSupported = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsAiSupported: state => state.isAiSupported,
  },
});

export const { setIsOnline, setIsAiSupported } = deviceSlice.actions;
export const { selectIsOnline, selectIsAiSupported } = deviceSlice.selectors;
