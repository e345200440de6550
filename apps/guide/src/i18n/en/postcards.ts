export const postcards = {} as const;
