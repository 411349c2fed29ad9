import type { Breach } from './reports';

/** moderationLog/{id}: one thing that a moderator did. */
export interface Decision {
  /** With `action`, it names the wording at `<area>.decisions.<action>`. */
  area: string;
  action: string;
  /** What that wording fills in. */
  params?: Record<string, string | number>;
  targetId: string;
  /** What was decided on, such as a title. Never a member's name, email or case number. */
  subject: string;
  /** The member decided on, whose name the history looks up. */
  memberId?: string | null;
  breach?: Breach;
  note?: string;
  staffId: string | null;
  at: number;
}
