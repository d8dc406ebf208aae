import { useState } from 'react';
import { View } from 'react-native';

import type { ReportReason } from '../../api/api.gen';
import { selectIsOffline } from '../../sync/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../sync/hooks';
import { enqueue } from '../../sync/outboxOperation';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ErrorText } from '../../ui/Field';
import { SectionHeader } from '../../ui/SectionHeader';
import { getFirstName } from '../../ui/strings';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { convertToQuote, Quote } from '../chat/Quote';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { useAction } from '../common/useAction';
import { useMemberName } from '../org/directory';
import { SettingsInset, SettingsList } from '../org/SettingsList';
import { blockOperation } from '../preferences/outboxOperations';
import { useIsBlocked } from '../preferences/selectors';
import { REASON_LABELS, reportOperation } from './reportApi';

const REASONS = Object.keys(REASON_LABELS) as ReportReason[];

/** Works on an expired trial, so it has no SubmitBar. */
export function ReportMessageScreen({ route, navigation }: ScreenProps<'ReportMessage'>) {
  const { message } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const senderName = getFirstName(useMemberName(message.senderId));
  const isBlocked = useIsBlocked(message.senderId);
  const isOffline = useAppSelector(selectIsOffline);
  const [reason, setReason] = useState<ReportReason>();
  const [shouldBlock, setShouldBlock] = useState(false);

  const sendReport = useAction(async (pickedReason: ReportReason) => {
    await dispatch(enqueue(reportOperation, { payload: { messageId: message.id, reason: pickedReason } }));
    if (shouldBlock)
      await dispatch(enqueue(blockOperation, { payload: { memberId: message.senderId, isBlocked: true } }));
    showToast(isOffline ? "Your report will be sent when you're back online." : 'Thanks. Your admins will review it.');
    navigation.goBack();
  });

  return (
    <MemberScreen title="Report message">
      <SettingsList>
        <SettingsInset>
          <Quote quote={convertToQuote(message)} />
          <Text variant="secondary" color="textMuted">
            Your admins will see this one message, who sent it and that you reported it. The rest of the chat is not
            shared.
          </Text>
        </SettingsInset>
        <SectionHeader title="What's wrong with it?" />
        <View role="radiogroup">
          {REASONS.map((option) => (
            <ChoiceRow
              key={option}
              role="radio"
              title={REASON_LABELS[option]}
              isChecked={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </View>
        {!isBlocked && (
          <SettingsInset>
            <SwitchRow
              label={`Also block ${senderName}`}
              description="Stops direct messages. Directives and tasks still reach you."
              value={shouldBlock}
              onChange={setShouldBlock}
            />
          </SettingsInset>
        )}
      </SettingsList>
      <BottomBar>
        <ErrorText text={sendReport.errorText} />
        <Button
          label="Send report"
          disabled={!reason}
          isBusy={sendReport.isBusy}
          onPress={() => reason && sendReport.run(reason)}
        />
      </BottomBar>
    </MemberScreen>
  );
}
