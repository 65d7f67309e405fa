export const refrigerants = {} as const;
