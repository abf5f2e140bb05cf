export const reports: string[] = [];
