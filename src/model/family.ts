import * as v from 'valibot';
import { DateTime, Id } from './basics';
import { Platform } from './platform';

export const MAX_INSTALLS = 6;
export const MAX_SEAT_NAME_LENGTH = 60;

/** A buyer's install bought or restored the purchase. A member's install was invited. */
const Role = v.picklist(['buyer', 'member']);
export type Role = v.InferOutput<typeof Role>;

/** What a member calls their install, so that the buyer can tell the installs apart. */
export const SeatName = v.pipe(
  v.string(),
  v.maxLength(MAX_SEAT_NAME_LENGTH),
  v.transform((typed) => typed.replace(/[\s\p{Cc}]+/gu, ' ').trim()),
);

/** One install's place in a purchase. Its id is not the install's, which is a secret. */
const Seat = v.object({
  id: Id,
  role: Role,
  name: v.nullable(v.string()),
  platform: v.nullable(Platform),
  joinedAt: DateTime,
  isThisInstall: v.boolean(),
});
export type Seat = v.InferOutput<typeof Seat>;

export const Family = v.object({ role: Role, seats: v.array(Seat) });
export type Family = v.InferOutput<typeof Family>;

export const Invitation = v.object({ code: v.string(), expiresAt: DateTime });
export type Invitation = v.InferOutput<typeof Invitation>;
