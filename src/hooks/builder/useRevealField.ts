import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { FocusEvent, ScrollView, View } from 'react-native';
import type { CampaignFormValues } from '../../utils/campaigns/formValues';
import { useBuilderForm } from './useBuilderForm';

/** These take no focus, and are the last controls of their step. */
const TRAILING_FIELD_NAMES = ['startAt', 'endAt', 'storeIds'];
/** Lets a step that has just mounted finish its layout. */
const LAYOUT_DELAY_MS = 100;
/** Keeps the label above a revealed input in view. */
const LABEL_CLEARANCE = 56;

/**
 * `revealField` scrolls a field into view after the next render. `contentRef` and `scrollToRevealedInput` are the
 * `ref` and `onFocus` of the view that holds the fields.
 */
export function useRevealField(scrollRef: RefObject<ScrollView | null>) {
  const { setFocus } = useBuilderForm();
  const [request, setRequest] = useState<{ fieldName: string } | null>(null);
  const contentRef = useRef<View>(null);
  const isFocusRequested = useRef(false);

  useEffect(() => {
    if (!request) return;
    const timer = setTimeout(() => {
      if (TRAILING_FIELD_NAMES.includes(request.fieldName)) return scrollRef.current?.scrollToEnd();
      isFocusRequested.current = true;
      setFocus(request.fieldName.replace(/correctIndex$/, 'choices.0.text') as FieldPath<CampaignFormValues>);
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [request, scrollRef, setFocus]);

  /** Focus alone scrolls only as far as the input, which can leave its error hidden below it. */
  function scrollToRevealedInput({ target }: FocusEvent): void {
    if (!isFocusRequested.current || !contentRef.current) return;
    isFocusRequested.current = false;
    target.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE), animated: false }),
    );
  }

  return { revealField: (fieldName: string) => setRequest({ fieldName }), contentRef, scrollToRevealedInput };
}
