export const MISSING_RESTAURANT_TEXT = {
  title: 'This restaurant is gone',
  message: 'It was deleted, or merged into another one.',
};
