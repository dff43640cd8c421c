import type { Control, UseFormReturn } from 'react-hook-form';

import type { ReviewValues, ValidReviewValues } from '../../domain/validation';

// Fields take `control` as a prop and subscribe by name, so that typing renders one field.
export type ReviewControl = Control<ReviewValues, unknown, ValidReviewValues>;
export type ReviewFormMethods = UseFormReturn<ReviewValues, unknown, ValidReviewValues>;
