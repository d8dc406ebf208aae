import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { FormBody } from '../../ui/FormBody';
import { Icon, type LucideIcon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { useSheets } from '../../ui/sheets/useSheets';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { Intro } from '../auth/Intro';
import type { ScreenProps } from '../common/feature';
import { useDeleteAccount, useSignOut } from '../settings/accountActions';
import { useInviteLinks } from './useInviteLinks';

interface OptionCardProps {
  icon: LucideIcon;
  title: string;
  text: string;
  onPress: () => void;
}

function OptionCard({ icon, title, text, onPress }: OptionCardProps) {
  return (
    <Touchable role="button" onPress={onPress}>
      <Card style={styles.option}>
        {!useHasLargeText() && <IconTile icon={icon} />}
        <View style={styles.optionText}>
          <Text weight="semibold">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {text}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Card>
    </Touchable>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const email = useAppSelector((state) => state.account.me?.user.email);
  const notice = useAppSelector((state) => state.account.notice);
  const { showMenu } = useSheets();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  useInviteLinks((linkedCode) => navigation.navigate('InviteCode', { linkedCode }, { pop: true }));

  const showAccountMenu = () =>
    showMenu({
      title: email,
      items: [
        { label: 'Sign out', icon: LogOut, onPress: signOut.run },
        { label: 'Delete account', icon: Trash, isDestructive: true, onPress: deleteAccount.run },
      ],
    });

  return (
    <Screen actions={<IconButton icon={Ellipsis} label="Account" onPress={showAccountMenu} />}>
      <FormBody>
        <Intro title="Find your team">You're signed in as {email}.</Intro>
        {notice?.reason === 'membershipEnded' && (
          <Banner
            isRounded
            tone="warning"
            icon={Info}
            text={`You're no longer a member of ${notice.orgName ?? 'your organization'}, so its messages and files were erased from this phone. An admin can invite you back.`}
          />
        )}
        <OptionCard
          icon={Ticket}
          title="Join with an invite code"
          text="Your company already uses Awning."
          onPress={() => navigation.navigate('InviteCode')}
        />
        <OptionCard
          icon={Store}
          title="Start a free trial"
          text="Set up Awning for your company. Free for 30 days."
          onPress={() => navigation.navigate('CreateOrg')}
        />
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  optionText: { flex: 1, gap: 2 },
});
