import { getMonthSummary } from '../../activity/getMonthSummary';
import { listTransactions } from '../../activity/listTransactions';

export const activityHandlers = { getMonthSummary, listTransactions };
