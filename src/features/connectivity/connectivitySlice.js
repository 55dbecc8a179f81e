import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isNetworkConnected: true, isServerReachable: true, isStreamOpen: false },
  reducers: {
    networkChanged(state, { payload }) {
      state.isNetworkConnected = payload;
    },
    serverReachabilityChanged(state, { payload }) {
      state.isServerReachable = payload;
    },
    streamStatusChanged(state, { payload }) {
      state.isStreamOpen = payload;
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.isNetworkConnected || !state.isServerReachable,
    selectIsLive: (state) => state.isNetworkConnected && state.isServerReachable && state.isStreamOpen,
  },
});

export const { networkChanged, serverReachabilityChanged, streamStatusChanged } = connectivitySlice.actions;
export const { selectIsLive, selectIsOffline } = connectivitySlice.selectors;
