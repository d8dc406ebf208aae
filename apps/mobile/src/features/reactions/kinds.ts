import type { ReactionKind } from '../../api/api.gen';

/** In the order of the picker and of the row under a message. Every emoji predates 2015, so old phones draw it. */
export const REACTION_KINDS: { kind: ReactionKind; emoji: string; label: string }[] = [
  { kind: 'like', emoji: '👍', label: 'Like' },
  { kind: 'love', emoji: '❤️', label: 'Love' },
  { kind: 'laugh', emoji: '😂', label: 'Laugh' },
  { kind: 'celebrate', emoji: '🎉', label: 'Celebrate' },
  { kind: 'thanks', emoji: '🙏', label: 'Thanks' },
  { kind: 'done', emoji: '✅', label: 'Done' },
];
