import { z } from 'zod';

/** It does not say whether the address has an account, so an invitation cannot be used to find out. */
export const StaffMemberSchema = z
  .object({ id: z.string(), email: z.string(), invitedAt: z.date() })
  .meta({ id: 'StaffMember' });

export type StaffMember = z.output<typeof StaffMemberSchema>;

export const StaffInvitationSchema = z.object({
  ...StaffMemberSchema.shape,
  isMailSent: z.boolean().describe('The address has access even when the mail could not be sent'),
});
