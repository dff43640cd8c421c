/** Text limits are in UTF-16 code units, as `String.length` and a `TextInput` count them. */
export const MAX_NAME_LENGTH = 80;
export const MAX_AREA_LENGTH = 80;
export const MAX_FOR_WHOM_LENGTH = 80;
export const MAX_WORKED_LENGTH = 1000;
export const MAX_SKIP_LENGTH = 1000;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_DISH_NOTE_LENGTH = 300;
export const MAX_QUESTION_LENGTH = 500;

export const MAX_DISH_COUNT = 50;
export const MAX_CONTEXT_REVIEW_COUNT = 200;
export const MAX_VOCABULARY_SIZE = 500;
