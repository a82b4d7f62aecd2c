import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/toastStore';
import { useServices } from '../../../runtime/runtimeContext';
import { useOperatorLinks } from '../api/operatorLinkQueries';

/** Shows the links that the operator has configured. */
export const LegalLinks = (): ReactElement => {
  const { device } = useServices();
  const { data: links } = useOperatorLinks();

  const renderLink = (label: string, url: string | null | undefined): ReactElement | null => {
    if (!url) return null;
    const openLink = (): void => {
      device.openUrl(url).catch(() => {
        showToast('We couldn’t open that link', { tone: 'danger' });
      });
    };
    return <Button label={label} variant="text" size="compact" onPress={openLink} />;
  };

  return (
    <View className="mt-auto flex-row flex-wrap justify-center">
      {renderLink('Terms', links?.termsUrl)}
      {renderLink('Privacy policy', links?.privacyPolicyUrl)}
    </View>
  );
};
