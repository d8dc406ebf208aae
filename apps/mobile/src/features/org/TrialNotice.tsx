import Hourglass from 'lucide-react-native/icons/hourglass';

import { Banner } from '../../ui/Banner';
import { pluralize } from '../../ui/strings';
import { useTrialDaysLeft } from './trial';

export function TrialNotice() {
  const daysLeft = useTrialDaysLeft();
  if (daysLeft === undefined) return null;
  return <Banner isRounded tone="primary" icon={Hourglass} text={`Free trial · ${pluralize(daysLeft, 'day')} left`} />;
}
