export const ACTIVITY_PAGE_SIZE = 20;
export const MAX_SEARCH_TEXT_LENGTH = 80;
