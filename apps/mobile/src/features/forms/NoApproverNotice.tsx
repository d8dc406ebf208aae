import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ApproverRole } from '../../api/api.gen';
import { useAppSelector } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { selectCurrentMember } from '../common/account';
import { selectDirectory } from '../org/directory';
import { APPROVER_NAMES } from './labels';

/** Tells a submitter when no other member holds `approverRole`. It renders nothing until the directory has loaded. */
export function NoApproverNotice({ approverRole }: { approverRole: ApproverRole }) {
  const lacksApprover = useAppSelector((state) => {
    const members = Object.values(selectDirectory(state).members);
    const submitterId = selectCurrentMember(state).id;
    const hasApprover = members.some(
      ({ id, role, active }) => active && id !== submitterId && (role === approverRole || role === 'admin'),
    );
    return members.length > 0 && !hasApprover;
  });
  if (!lacksApprover) return null;
  const text = `Nobody can approve this yet. It needs ${APPROVER_NAMES[approverRole]} other than you, and will wait until there is one.`;
  return <Banner isRounded tone="warning" icon={TriangleAlert} text={text} />;
}
