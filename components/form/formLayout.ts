import { createContext, useContext } from 'react';
import type { TextInput, View } from 'react-native';
import type { DraftControl } from '@/hooks/form/useDraft';

/** What a field needs from the form around it. */
export interface FormLayout {
  draft?: DraftControl;
  /** The mounted text inputs, in the order that the keyboard's Next key visits them. */
  inputs: Set<TextInput>;
  scrollToField(field: View): void;
  /** Makes saving wait for `work`, such as a photo that is still being resized. */
  trackPendingInput(work: Promise<void>): Promise<void>;
}

export const FormLayoutContext = createContext<FormLayout>({
  inputs: new Set(),
  scrollToField: () => {},
  trackPendingInput: (work) => work,
});

export function useFormLayout(): FormLayout {
  return useContext(FormLayoutContext);
}
