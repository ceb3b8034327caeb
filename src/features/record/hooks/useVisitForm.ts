import { zodResolver } from '@hookform/resolvers/zod';
import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { VisitContent } from '@meguricho/domain/visits/visit';
import { createVisitSubmissionSchema, type VisitFormValues } from '@meguricho/domain/visits/visitForm';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSession } from '../../../contexts/SessionContext';

export type VisitForm = UseFormReturn<VisitFormValues>;

/** `original` is the saved visit that the form edits, or null for a new visit. */
export function useVisitForm(defaultValues: VisitFormValues, original: VisitContent | null): VisitForm {
  const { hasPremium } = useSession();
  return useForm<VisitFormValues>({
    defaultValues,
    mode: 'onChange',
    // The schema is built for each validation, because the form can stay open past midnight.
    resolver: (values, context, options) => {
      const schema = createVisitSubmissionSchema({ today: toCalendarDate(new Date()), hasPremium, original });
      return zodResolver(schema)(values, context, options);
    },
  });
}
