import { z } from 'zod';

export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'privacy', 'other'] as const;
export const MAX_REPORT_DETAILS_LENGTH = 500;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: z.string().trim().max(MAX_REPORT_DETAILS_LENGTH),
});
export type ReportForm = z.infer<typeof reportFormSchema>;
