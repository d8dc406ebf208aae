import { useIconBadge } from './useIconBadge';
import { useNotificationRouting } from './useNotificationRouting';
import { usePromptAfterFirstSend } from './usePermission';
import { useTokenRegistration } from './useTokenRegistration';

export function NotificationEffects() {
  useTokenRegistration();
  useNotificationRouting();
  useIconBadge();
  usePromptAfterFirstSend();
  return null;
}
