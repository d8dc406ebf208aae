import type { Feature } from '../common/feature';
import { MessageReactions } from './MessageReactions';
import { reactionOperation } from './outboxOperations';
import { ReactionPicker } from './ReactionPicker';

export const reactionsFeature: Feature = {
  MessageSheetHeader: ReactionPicker,
  MessageFooter: MessageReactions,
  outboxOperations: [reactionOperation],
};
