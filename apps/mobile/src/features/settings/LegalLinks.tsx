import FileText from 'lucide-react-native/icons/file-text';
import Shield from 'lucide-react-native/icons/shield';

import { SectionHeader } from '../../ui/SectionHeader';
import { useOpenLink } from '../common/useOpenLink';
import { SettingsRow } from '../org/SettingsList';

/** The privacy and terms links that the build was configured with. */
export function LegalLinks() {
  const openLink = useOpenLink();
  const privacyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL;
  const termsUrl = process.env.EXPO_PUBLIC_TERMS_URL;
  if (!privacyUrl && !termsUrl) return null;
  return (
    <>
      <SectionHeader title="About" />
      {!!privacyUrl && <SettingsRow icon={Shield} title="Privacy policy" onPress={() => openLink(privacyUrl)} />}
      {!!termsUrl && <SettingsRow icon={FileText} title="Terms of service" onPress={() => openLink(termsUrl)} />}
    </>
  );
}
