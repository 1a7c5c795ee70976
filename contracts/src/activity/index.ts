export * from './constants';
export type { ActivityCursor, ActivityFilters, ActivityPage, MonthSummary } from './schemas';
