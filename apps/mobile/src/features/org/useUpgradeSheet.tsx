import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import type { Org } from '../../api/api.gen';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { useSheets } from '../../ui/sheets/useSheets';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useOrg } from '../common/account';
import { useCopyText } from '../common/useCopyText';
import { useOpenLink } from '../common/useOpenLink';

/** Returns how to reach an upgrade contact that is a URL, an e-mail address or a phone number. */
function getContactAction({ id, name, upgradeContact = '' }: Org): { label: string; url: string } | undefined {
  if (/^https?:\/\/\S+$/.test(upgradeContact)) return { label: 'Open the upgrade page', url: upgradeContact };
  if (/^\S+@\S+$/.test(upgradeContact)) {
    const subject = encodeURIComponent(`Upgrade ${name}`);
    const body = encodeURIComponent(`Organization ID: ${id}`);
    return { label: 'Write an e-mail', url: `mailto:${upgradeContact}?subject=${subject}&body=${body}` };
  }
  if (/^\+?[\d\s()-]+$/.test(upgradeContact))
    return { label: 'Call', url: `tel:${upgradeContact.replace(/[^+\d]/g, '')}` };
  return undefined;
}

function CopyableValue({ label, value }: { label: string; value: string }) {
  const copyText = useCopyText();
  return (
    <View style={styles.valueRow}>
      <View style={styles.value}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="secondary" weight="medium" selectable>
          {value}
        </Text>
      </View>
      <IconButton icon={Copy} label={`Copy ${label}`} color="textMuted" onPress={() => copyText(value)} />
    </View>
  );
}

function UpgradeInstructions({ org }: { org: Org }) {
  const openLink = useOpenLink();
  const contactAction = getContactAction(org);
  return (
    <View style={styles.content}>
      <Text color="textMuted">
        {org.upgradeContact ? 'Get in touch' : 'Contact whoever runs your Awning server'} and quote your organization
        ID. The upgrade reaches every phone at once, and all your history stays.
      </Text>
      <Card isFilled>
        {org.upgradeContact !== undefined && <CopyableValue label="Contact" value={org.upgradeContact} />}
        <CopyableValue label="Organization ID" value={org.id} />
      </Card>
      {contactAction && <Button label={contactAction.label} onPress={() => openLink(contactAction.url)} />}
    </View>
  );
}

/** Returns a function that tells an admin how to upgrade. */
export function useUpgradeSheet(): () => void {
  const { showSheet } = useSheets();
  const org = useOrg();
  return () => showSheet({ title: 'How to upgrade', renderContent: () => <UpgradeInstructions org={org} /> });
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1, gap: 2 },
});
