import { useEffect, useState, type RefObject } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import type { CampaignFormValues } from '../../utils/campaigns/formValues';
import { useBuilderForm } from './useBuilderForm';

/** These take no focus, and are the last controls of their step. */
const TRAILING_FIELD_NAMES = ['startAt', 'endAt', 'storeIds'];
/** Lets a step that has just mounted finish its layout. */
const LAYOUT_DELAY_MS = 100;

/** Returns a function that scrolls a field into view after the next render. */
export function useRevealField(scrollRef: RefObject<ScrollView | null>) {
  const { setFocus } = useBuilderForm();
  const [request, setRequest] = useState<{ fieldName: string } | null>(null);

  useEffect(() => {
    if (!request) return;
    const timer = setTimeout(() => {
      if (TRAILING_FIELD_NAMES.includes(request.fieldName)) scrollRef.current?.scrollToEnd();
      else
        setFocus(
          request.fieldName.replace(/correctIndex$/, 'choices.0.text') as FieldPath<CampaignFormValues>,
        );
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [request, scrollRef, setFocus]);

  return (fieldName: string) => setRequest({ fieldName });
}
