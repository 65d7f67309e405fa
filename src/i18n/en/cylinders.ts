export const cylinders = {} as const;
