export const purchasing: string[] = [];
