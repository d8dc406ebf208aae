import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Users from 'lucide-react-native/icons/users';

import { useAppDispatch } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { useSheets } from '../../../ui/sheets/useSheets';
import type { Routes } from '../../common/feature';
import { useConfirmedAction } from '../../common/useConfirmedAction';
import { clearBuilderDraft, useBuilderDraft } from './builderDraft';

const DISCARD_CONFIRMATION = {
  title: 'Discard your edits?',
  text: 'You continue from their version.',
  confirmLabel: 'Discard',
};

interface TemplateConflictBannerProps {
  params: Routes['FormBuilder'];
  onResolved: () => void;
}

/** Says that the template changed on the server after the edits on this phone began, and offers both versions. */
export function TemplateConflictBanner({ params, onResolved }: TemplateConflictBannerProps) {
  const dispatch = useAppDispatch();
  const { showMenu } = useSheets();
  const { storedDefinition, updateDefinition } = useBuilderDraft(params);
  const discardEdits = useConfirmedAction(DISCARD_CONFIRMATION, () => {
    onResolved();
    return dispatch(clearBuilderDraft(params.templateId));
  });

  function keepEdits() {
    onResolved();
    updateDefinition({ baseRevision: storedDefinition.baseRevision });
  }

  const showVersionMenu = () =>
    showMenu({
      title: 'Which version do you want to keep?',
      items: [
        {
          label: 'Keep mine',
          description: 'Your next save replaces their changes',
          icon: Check,
          onPress: keepEdits,
        },
        {
          label: 'Use theirs',
          description: 'Your edits are discarded',
          icon: RotateCcw,
          isDestructive: true,
          onPress: discardEdits.run,
        },
      ],
    });
  return (
    <Banner
      tone="warning"
      icon={Users}
      text="Someone changed this form while you were editing it. Your edits are kept."
      action={{ label: 'Choose', onPress: showVersionMenu }}
    />
  );
}
