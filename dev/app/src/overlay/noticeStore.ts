import { create } from 'zustand';

/** What a phone's operating system would show above the app. */
export type Notice = { source: string; text: string; action?: { label: string; onPress: () => void } };

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

export const showNotice = (notice: Notice): void => useNoticeStore.setState({ notice });

export const dismissNotice = (): void => useNoticeStore.setState({ notice: null });
