import type { PlaceFormState } from '@/hooks/usePlaceForm';

export interface FormPartProps {
  form: PlaceFormState;
  /** Save has been pressed, so whatever is missing is now an error. */
  hasTried: boolean;
}
