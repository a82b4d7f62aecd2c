export const getUserRoom = (userId: string): string => `user:${userId}`;
export const getShareRoom = (shareToken: string): string => `share:${shareToken}`;
