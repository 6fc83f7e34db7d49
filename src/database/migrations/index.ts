import {CREATE_LOT_TABLES} from './001-lots';
import {CREATE_POINT_TABLES} from './001-points';

/** Entry n brings the schema to version n + 1. Never edit a released entry; append one. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [...CREATE_POINT_TABLES, ...CREATE_LOT_TABLES],
];
