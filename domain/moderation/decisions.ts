/** moderationLog/{id}: one thing that a moderator did. */
export interface Decision {
  /** With `action`, it names the wording at `<area>.decisions.<action>`. */
  area: string;
  action: string;
  targetId: string;
  /** What was decided on, such as a title. Never a member's name, email or case number. */
  subject: string;
  note?: string;
  staffId: string | null;
  at: number;
}
