import * as v from 'valibot';
import { Id } from '../../model/basics';
import { PaidTier } from '../../model/entitlement';
import { SeatName } from '../../model/family';
import { Code, Email } from '../../model/purchase';
import { LANGUAGES } from '../../model/settings';
import { procedure, router } from './procedure';

// Whatever uses the network is a mutation, since windows repeat their queries whenever something changes.
export const billingRouter = router({
  entitlement: procedure.query(({ ctx }) => {
    const { tier, familyShared } = ctx.billing.entitlement;
    return { tier, familyShared };
  }),
  order: procedure
    .input(v.object({ tier: PaidTier }))
    .mutation(({ ctx, input }) => ctx.billing.order(input.tier)),
  confirm: procedure
    .input(v.object({ orderId: Id, email: Email }))
    .mutation(({ ctx, input }) => ctx.billing.confirm(input.orderId, input.email)),
  sendRestoreCode: procedure
    .input(v.object({ email: Email, language: v.picklist(LANGUAGES) }))
    .mutation(({ ctx, input }) => ctx.billing.sendRestoreCode(input.email, input.language)),
  restore: procedure
    .input(v.object({ code: Code }))
    .mutation(({ ctx, input }) => ctx.billing.restore(input.code)),
  family: procedure.mutation(({ ctx }) => ctx.billing.family()),
  invite: procedure.mutation(({ ctx }) => ctx.billing.invite()),
  join: procedure
    .input(v.object({ code: Code, name: v.optional(SeatName) }))
    .mutation(({ ctx, input }) => ctx.billing.join(input.code, input.name)),
  removeSeat: procedure
    .input(v.object({ seatId: Id }))
    .mutation(({ ctx, input }) => ctx.billing.removeSeat(input.seatId)),
});
