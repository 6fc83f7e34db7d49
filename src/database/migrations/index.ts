/** Entry n brings the schema to version n + 1. Never edit a released entry; append one. */
export const MIGRATIONS: readonly (readonly string[])[] = [[]];
