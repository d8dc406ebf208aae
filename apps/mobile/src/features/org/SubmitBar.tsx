import { BottomBar } from '../../ui/BottomBar';
import { Button, type ButtonProps } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { useIsReadOnly } from './trial';
import { UpgradeNotice } from './UpgradeNotice';

/** The primary write of a screen with its error, or the upgrade notice once the trial has ended. */
export function SubmitBar({ errorText, ...buttonProps }: ButtonProps & { errorText?: string }) {
  if (useIsReadOnly()) return <UpgradeNotice />;
  return (
    <BottomBar>
      <ErrorText text={errorText} />
      <Button {...buttonProps} />
    </BottomBar>
  );
}
