import Hourglass from 'lucide-react-native/icons/hourglass';

import { Banner } from '../../ui/Banner';
import { pluralize } from '../../ui/strings';
import type { Tone } from '../../ui/tokens';
import { useHasRole } from '../common/account';
import { useTrialDaysLeft } from './trial';
import { useUpgradeSheet } from './useUpgradeSheet';

/** How strongly an admin is told that the trial ends. */
export function getTrialTone(daysLeft: number): Tone {
  if (daysLeft <= 1) return 'danger';
  return daysLeft <= 7 ? 'warning' : 'primary';
}

export function TrialNotice() {
  const daysLeft = useTrialDaysLeft();
  const isAdmin = useHasRole('admin');
  const showUpgradeSheet = useUpgradeSheet();
  if (daysLeft === undefined) return null;

  const tone = isAdmin ? getTrialTone(daysLeft) : 'primary';
  const consequence = tone === 'primary' ? '' : '. After that, your team can only read.';
  return (
    <Banner
      isRounded
      tone={tone}
      icon={Hourglass}
      text={`Free trial · ${pluralize(daysLeft, 'day')} left${consequence}`}
      action={isAdmin ? { label: 'Upgrade', onPress: showUpgradeSheet } : undefined}
    />
  );
}
