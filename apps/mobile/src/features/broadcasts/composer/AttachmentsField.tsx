import Paperclip from 'lucide-react-native/icons/paperclip';

import type { LocalAttachment } from '../../../sync/outboxSlice';
import { Field } from '../../../ui/Field';
import { MAX_ATTACHMENT_COUNT } from '../../media/attachment';
import { AttachmentStrip } from '../../media/AttachmentStrip';
import { useAttachmentPicker } from '../../media/useAttachmentPicker';

interface AttachmentsFieldProps {
  attachments: LocalAttachment[];
  onChange: (update: (current: LocalAttachment[]) => LocalAttachment[]) => void;
}

export function AttachmentsField({ attachments, onChange }: AttachmentsFieldProps) {
  const { openMenu } = useAttachmentPicker({
    accepts: 'any',
    maxCount: MAX_ATTACHMENT_COUNT - attachments.length,
    onPicked: (picked) => onChange((current) => [...current, ...picked].slice(0, MAX_ATTACHMENT_COUNT)),
  });
  return (
    <Field label="Attachments" isOptional>
      <AttachmentStrip
        attachments={attachments}
        addAction={{ label: 'Attach', icon: Paperclip, onPress: openMenu }}
        onRemove={(attachmentId) => onChange((current) => current.filter(({ id }) => id !== attachmentId))}
      />
    </Field>
  );
}
